import type { Executor } from '../database/database';
import { findRecord } from '../database/repositories/recordRepository';
import { NO_RATES } from '../domain/defaultRates';
import { BRANDING_ID, type Branding } from '../domain/entities/branding';
import type { MediaReference } from '../domain/entities/fields';
import { toTimestamp } from '../domain/time';
import type { ImageVariant } from '../interfaces/ImageProcessor';
import type { MediaService } from './media/mediaService';
import { renderVariant } from './media/renderVariant';
import { createRecordWriter } from './recordWriter';
import type { ServiceContext } from './serviceContext';
import { consumeFile } from './temporaryFiles';

const LOGO_VARIANT: ImageVariant = {
  maxEdgePx: 360,
  format: 'png',
  quality: 100,
};

/** Not stored until the first edit, so a new phone cannot overwrite the account's branding. */
const DEFAULT_BRANDING: Branding = {
  id: BRANDING_ID,
  updatedAt: toTimestamp(0),
  deleted: false,
  companyName: '',
  logo: null,
  contactText: '',
  termsText: '',
  legalNoticesText: null,
  translations: [],
  currency: 'EUR',
  rates: NO_RATES,
};

export type BrandingChanges = Partial<
  Omit<Branding, 'id' | 'updatedAt' | 'deleted'>
>;

export async function readBranding(executor: Executor): Promise<Branding> {
  return (
    (await findRecord(executor, 'branding', BRANDING_ID)) ?? DEFAULT_BRANDING
  );
}

export function createBrandingService(
  context: ServiceContext,
  media: MediaService,
) {
  const { database, adapters } = context;
  const { saveRecord } = createRecordWriter(context);

  function getBranding(): Promise<Branding> {
    return database.runQuery(readBranding);
  }

  function updateBranding(changes: BrandingChanges): Promise<void> {
    return database.runTransaction(async transaction => {
      const branding = await readBranding(transaction);
      await saveRecord(transaction, 'branding', { ...branding, ...changes });
    });
  }

  /** Stores a resized copy of the image at `path`, for `updateBranding`, and deletes the file. */
  async function importLogo(path: string): Promise<MediaReference> {
    const base64 = await consumeFile(adapters.fileStore, path, media.readFile);
    const logo = await renderVariant(
      adapters.imageProcessor,
      base64,
      LOGO_VARIANT,
    );
    return media.storeContent(logo, BRANDING_ID);
  }

  return { getBranding, updateBranding, importLogo };
}
