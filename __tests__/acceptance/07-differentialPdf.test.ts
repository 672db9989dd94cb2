import { createTestPhone } from '../../test/createTestPhone';
import { openScreen, pressControl, renderApp } from '../../test/renderApp';
import { addRental, addVehicle, completeReport } from '../../test/scenarios';

it('shows the distance, the fuel used and the damaged zone in the differential PDF', async () => {
  const phone = await createTestPhone();
  const vehicleId = await addVehicle(phone, { tankLitres: 80 });
  const { rentalId } = await addRental(phone, { vehicleId });
  await completeReport(phone, rentalId, 'checkin', {
    odometerKm: 45_000,
    fuelEighths: 8,
  });
  const reportId = await completeReport(phone, rentalId, 'checkout', {
    odometerKm: 45_620,
    fuelEighths: 5,
    damage: { Rear: 'Scratch on the right door' },
  });
  await renderApp(phone);
  await openScreen('Report', { reportId });

  await pressControl('Before and after');
  await pressControl('PDF');

  const pdfText = phone.adapters.readDisplayedPdfText();
  expect(pdfText).toMatch(/Distance driven 620 km/i);
  expect(pdfText).toContain('−3/8 (30 L)');
  expect(pdfText).toContain('Rear New damage: OK to Damaged');
});
