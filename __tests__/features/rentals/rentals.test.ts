import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { createTestPhone, syncPhones } from '../../../test/createTestPhone';
import { buildRates } from '../../../test/factories/records';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  addRental,
  addRenter,
  buildSignatureInput,
  completeReport,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;
let rentalId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  ({ rentalId } = await addRental(phone));
});

async function openList() {
  await renderApp(phone);
  await pressControl('Rentals', 'tab');
}

async function openRental() {
  await renderApp(phone);
  await openScreen('Rental', { rentalId });
}

describe('list', () => {
  it('shows only the rentals of the selected status', async () => {
    const renterId = await addRenter(phone, { fullName: 'Jonas Weber' });
    await phone.services.rentals.cancelRental(
      (await addRental(phone, { renterId })).rentalId,
    );
    await openList();

    await pressControl('Cancelled', 'radio');

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
    expect(screen.queryByText('Camille Martin')).toBeNull();
  });

  it('starts with the active rentals when none is planned', async () => {
    await completeReport(phone, rentalId);

    await openList();

    expect(await screen.findByText('Camille Martin')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
  });

  it.each([
    ['marks a pick-up of yesterday as overdue', DAY_MS, 1],
    ['does not mark a pick-up of earlier today as overdue', HOUR_MS, 0],
  ])('%s', async (_name, elapsedMs, expectedMarkCount) => {
    phone.adapters.clock.timeMs += elapsedMs;

    await openList();

    await screen.findByText('Camille Martin');
    expect(screen.queryAllByText('Overdue')).toHaveLength(expectedMarkCount);
  });

  it('invites a first rental when there is none', async () => {
    await phone.services.rentals.deleteRental(rentalId);

    await openList();

    expect(await screen.findByText('Plan your first rental')).toBeOnTheScreen();
  });
});

describe('next action', () => {
  it('starts the check-in of a planned rental', async () => {
    await openRental();

    await pressControl('Start check-in');

    expect(await screen.findByLabelText('Odometer')).toBeOnTheScreen();
  });

  it.each([
    [
      'Continue check-in',
      () => phone.services.drafts.startDraft(rentalId, 'checkin'),
    ],
    ['Start check-out', () => completeReport(phone, rentalId)],
    ['Book again', () => phone.services.rentals.cancelRental(rentalId)],
    [
      'Before and after',
      async () => {
        await completeReport(phone, rentalId);
        await completeReport(phone, rentalId, 'checkout');
      },
    ],
  ])('becomes "%s"', async (name, advanceRental) => {
    await advanceRental();

    await openRental();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('reports', () => {
  it('offers to create the PDF of a signed check-in that has none', async () => {
    phone.adapters.pdfRenderer.failure = new Error('renderer crashed');
    await signReport(phone, await prepareDraft(phone, rentalId));

    await openRental();

    expect(
      await screen.findByRole('button', { name: 'Create PDF' }),
    ).toBeOnTheScreen();
  });

  it('marks the later of two signed check-ins as a duplicate', async () => {
    phone.server.sendsHints = false;
    await phone.syncNow();
    const otherPhone = await createTestPhone({ server: phone.server });
    otherPhone.adapters.clock.timeMs += MINUTE_MS;
    await completeReport(phone, rentalId);
    await completeReport(otherPhone, rentalId);
    await syncPhones(otherPhone, phone);

    await openRental();

    expect(
      await screen.findByRole('button', { name: /Duplicate/ }),
    ).toHaveTextContent(/Signed 5 Jun 10:01/);
  });

  it('states that the renter did not sign', async () => {
    const { signing } = phone.services;
    await completeReport(phone, rentalId);
    const reportId = await prepareDraft(phone, rentalId, 'checkout');
    await signing.signAsOwner(reportId, buildSignatureInput());
    await signing.signDeclaration(reportId, {
      ...buildSignatureInput('Sam Petit'),
      reason: 'absent',
      explanation: 'Keys left in the box',
    });

    await openRental();

    expect(
      await screen.findByText('The renter did not sign: absent'),
    ).toBeOnTheScreen();
  });

  it('exports the evidence', async () => {
    await completeReport(phone, rentalId);
    await phone.syncNow();
    await openRental();

    await pressControl(/Export evidence/);

    expect(phone.adapters.shareSheet.sharedFiles).toMatchObject([
      { mime: 'application/zip' },
    ]);
  });
});

describe('terms after the check-in', () => {
  it('shows the deposit that was signed', async () => {
    await completeReport(phone, rentalId, 'checkin', { depositCents: 90_000 });

    await openRental();

    expect(await screen.findByText('€900.00')).toBeOnTheScreen();
  });

  it('shows the default rates that were signed, not the current ones', async () => {
    const { branding } = phone.services;
    await branding.updateBranding({
      rates: buildRates({ fuelLitrePriceCents: 190 }),
    });
    await completeReport(phone, rentalId);
    await branding.updateBranding({
      rates: buildRates({ fuelLitrePriceCents: 250 }),
    });

    await openRental();

    expect(await screen.findByText('€1.90')).toBeOnTheScreen();
  });
});

describe('cancelling and deleting', () => {
  it('cancels a planned rental', async () => {
    await openRental();

    await pressControl('Cancel rental');
    await pressControl('Yes, cancel it');

    await closeApp(phone);
    expect((await phone.services.rentals.getRental(rentalId)).status).toBe(
      'cancelled',
    );
  });

  it('deletes a planned rental that has no report', async () => {
    await openRental();

    await pressControl('Delete rental');
    await pressControl('Delete');

    await closeApp(phone);
    expect(await phone.services.rentals.getRentalCount({})).toBe(0);
  });

  it('explains that a draft prevents deletion', async () => {
    await phone.services.drafts.startDraft(rentalId, 'checkin');
    await openRental();

    await pressControl('Delete rental');

    expect(
      screen.getByText(/Open the draft and delete it first/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel rental', /Its check-in is signed/],
    ['Delete rental', /kept as evidence/],
  ])(
    'explains why an active rental refuses "%s"',
    async (buttonName, expectedReason) => {
      await completeReport(phone, rentalId);
      await openRental();

      await pressControl(buttonName);

      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    },
  );
});
