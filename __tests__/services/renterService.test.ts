import { createTestPhone } from '../../test/createTestPhone';
import { addRental, ALL_ROWS } from '../../test/scenarios';

let services, rentalId, renterId;

beforeEach(async () => {
  const phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, renterId } = await addRental(phone));
});

it('refuses to delete a renter who is linked to a rental', async () => {
  await expect(services.renters.deleteRenter(renterId)).rejects.toMatchObject({
    code: 'renterHasRentals',
  });
});

it('deletes a renter whose only rental was deleted', async () => {
  await services.rentals.deleteRental(rentalId);

  await services.renters.deleteRenter(renterId);

  expect(await services.renters.listRenters('', ALL_ROWS)).toEqual([]);
});
