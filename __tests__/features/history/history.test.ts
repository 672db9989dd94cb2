import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { PAGE_SIZE } from '../../../src/domain/summaries';
import { DAY_MS } from '../../../src/domain/time';
import { PagedList } from '../../../src/shared/lists/PagedList';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  performAction,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  addRental,
  addRenter,
  addVehicle,
  completeReport,
} from '../../../test/scenarios';
import { addOneZoneRental } from '../../../test/syncScenarios';

async function addRentalFor(phone, vehicle, fullName) {
  const { rentalId } = await addRental(phone, {
    vehicleId: await addVehicle(phone, vehicle),
    renterId: await addRenter(phone, { fullName }),
  });
  return rentalId;
}

/** A check-in on 5 June, its draft check-out on 7 June, and another van's draft on 8 June. */
async function openHistory() {
  const phone = await createTestPhone();
  const { clock } = phone.adapters;
  const { drafts } = phone.services;
  const { rentalId } = await addOneZoneRental(phone);
  await completeReport(phone, rentalId, 'checkin', {
    damage: { Rear: 'Cracked reflector' },
  });
  clock.timeMs += 2 * DAY_MS;
  await drafts.startDraft(rentalId, 'checkout');
  clock.timeMs += DAY_MS;
  await drafts.startDraft(
    await addRentalFor(
      phone,
      { name: 'Coastline', plate: 'GH-482-KL' },
      'Lucía Ortega',
    ),
    'checkin',
  );
  await renderApp(phone);
  await pressControl('History', 'tab');
}

function listRows() {
  return screen
    .queryAllByText(/^Check-(in|out) · /)
    .map(row => row.props.children);
}

function searchFor(searchTerm) {
  return typeText('Plate, vehicle, renter or note', searchTerm);
}

it('groups reports by day, newest first', async () => {
  await openHistory();

  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);

  expect(headings).toEqual([
    'History',
    'Today',
    'Yesterday',
    'Saturday 5 June',
  ]);
});

it('finds a renter without the accent', async () => {
  await openHistory();

  await searchFor('lucia');

  expect(listRows()).toEqual(['Check-in · Lucía Ortega']);
});

it('finds a note', async () => {
  await openHistory();

  await searchFor('reflector');

  expect(listRows()).toEqual([
    'Check-out · Camille Martin',
    'Check-in · Camille Martin',
  ]);
});

it.each([
  ['Vehicle', /Coastline/, 'Check-in · Lucía Ortega'],
  ['Renter', /Lucía Ortega/, 'Check-in · Lucía Ortega'],
  ['Type', /Check-out/, 'Check-out · Camille Martin'],
])('filters by %s', async (filterName, optionName, expectedRow) => {
  await openHistory();

  await pressControl(filterName);
  await pressControl(optionName, 'radio');

  await waitFor(() => expect(listRows()).toEqual([expectedRow]));
});

it('filters by a date range that includes its last day', async () => {
  await openHistory();

  await pressControl('Dates');
  await pressControl(/\b6 June/, 'radio');
  await pressControl(/\b7 June/, 'radio');
  await pressControl('Done');

  await waitFor(() =>
    expect(listRows()).toEqual(['Check-out · Camille Martin']),
  );
});

it('removes one filter', async () => {
  await openHistory();
  await pressControl('Vehicle');
  await pressControl(/Coastline/, 'radio');

  await pressControl('Vehicle, Coastline');
  await pressControl('All vehicles');

  await waitFor(() => expect(listRows()).toHaveLength(3));
});

it('offers all reports when none matches', async () => {
  await openHistory();

  await searchFor('no such van');
  expect(screen.getByText('No reports match')).toBeOnTheScreen();
  await pressControl('Show all reports');

  expect(listRows()).toHaveLength(3);
});

it('loads the next page at the end of the list', async () => {
  const phone = await createTestPhone();
  const { vehicleId, renterId } = await addOneZoneRental(phone);
  for (let draftCount = 0; draftCount <= PAGE_SIZE; draftCount += 1) {
    const { rentalId } = await addRental(phone, { vehicleId, renterId });
    await phone.services.drafts.startDraft(rentalId, 'checkin');
  }
  await renderApp(phone);
  await pressControl('History', 'tab');
  const list = within(screen.UNSAFE_getByType(PagedList)).UNSAFE_getByType(
    FlatList,
  );
  expect(list.props.data).toHaveLength(PAGE_SIZE);

  await performAction(() => fireEvent(list, 'endReached'));

  expect(list.props.data).toHaveLength(PAGE_SIZE + 1);
});
