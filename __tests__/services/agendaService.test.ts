import { createTestPhone } from '../../test/createTestPhone';
import { addRental } from '../../test/scenarios';

it.each([
  ['upcoming', '2027-06-04T21:59:00.000Z'],
  ['today', '2027-06-04T22:00:00.000Z'],
  ['overdue', '2027-06-05T22:00:00.000Z'],
])('lists a pick-up on 5 June as %s at %s', async (section, now) => {
  const phone = await createTestPhone();
  const { rentalId } = await addRental(phone);

  phone.adapters.clock.advanceTo(now);

  expect((await phone.services.agenda.getAgenda())[section]).toMatchObject([
    { rental: { id: rentalId } },
  ]);
});
