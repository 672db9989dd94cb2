import { writeTemporaryFile } from '../adapters/fileStore';
import type { Seeder } from '../seed/seeder';

const LOGO_SIZE_PX = 240;

const TERMS = [
  '1. The van is returned at the agreed time, with the fuel level recorded at pick-up and with the waste tanks empty.',
  '2. Only the drivers named on the rental may drive it. Smoking is not allowed inside.',
  '3. Please tell us about any damage or warning light on the day it appears.',
  '4. The deposit is returned within seven days, less the charges listed in the check-out report.',
];

export async function seedDemoBranding({ services }: Seeder): Promise<void> {
  const logoPath = writeTemporaryFile('logo.png', await drawLogo());
  await services.branding.updateBranding({
    companyName: 'Alpine Vans',
    contactText: '12 route du Lac, Annecy · hello@alpine-vans.example',
    logo: await services.branding.importLogo(logoPath),
    termsText: TERMS.join('\n'),
    rates: {
      includedKmPerDay: 100,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: 190,
    },
  });
}

function drawLogo(): Promise<Blob> {
  const canvas = new OffscreenCanvas(LOGO_SIZE_PX, LOGO_SIZE_PX);
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#2A8F9E';
  context.roundRect(0, 0, LOGO_SIZE_PX, LOGO_SIZE_PX, 56);
  context.fill();
  context.fillStyle = '#FFFFFF';
  context.fill(new Path2D('M40 168 92 88l28 42 26-58 56 96Z'));
  return canvas.convertToBlob();
}
