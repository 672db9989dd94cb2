import { createAgendaService } from './agendaService';
import { createBrandingService } from './brandingService';
import { createConditionService } from './fleet/conditionService';
import { createFleetService } from './fleet/fleetService';
import { createLayoutService } from './fleet/layoutService';
import { createCaptureService } from './media/captureService';
import { createPhotoVariantService } from './media/photoVariantService';
import { createReferenceMediaService } from './media/referenceMediaService';
import { createMediaService } from './media/mediaService';
import { createPdfFileService } from './pdf/pdfFileService';
import { createPdfService } from './pdf/pdfService';
import { createSharingService } from './pdf/sharingService';
import { createRentalService } from './rentalService';
import { createRenterService } from './renterService';
import { createAddendumService } from './reports/addendumService';
import { createCoverService } from './reports/coverService';
import { createDraftService } from './reports/draftService';
import { createInspectionService } from './reports/inspectionService';
import { createPhotoService } from './reports/photoService';
import { createReportService } from './reports/reportService';
import { createSigningService } from './reports/signingService';
import type { ServiceContext } from './serviceContext';

export type Services = ReturnType<typeof createServices>;

/** Builds the use cases that work on one account's local data. */
export function createServices(context: ServiceContext) {
  const media = createMediaService(context);
  const capture = createCaptureService(context, media);
  const photoVariants = createPhotoVariantService(context, media);
  const covers = createCoverService(context, media, photoVariants);
  const pdfFiles = createPdfFileService(context, media);

  return {
    account: context.account,
    deviceId: context.deviceId,
    subscribeToChanges: context.database.subscribeToCommits,
    agenda: createAgendaService(context),
    branding: createBrandingService(context, media),
    fleet: createFleetService(context),
    layout: createLayoutService(context),
    condition: createConditionService(context),
    renters: createRenterService(context),
    rentals: createRentalService(context),
    reports: createReportService(context),
    drafts: createDraftService(context),
    inspection: createInspectionService(context),
    photos: createPhotoService(context, { capture, photoVariants, covers }),
    signing: createSigningService(context, capture, covers),
    addenda: createAddendumService(context, capture),
    media,
    photoVariants,
    referenceMedia: createReferenceMediaService(context),
    pdfs: createPdfService(context, media, photoVariants),
    pdfFiles,
    sharing: createSharingService(context, pdfFiles),
  };
}
