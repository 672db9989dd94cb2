import type { Executor } from '../../database/database';
import {
  listAddendaSince,
  listAddendaNeedingPdf,
  listAddendumDrafts,
} from '../../database/repositories/addendumRepository';
import {
  findLatestSignedReport,
  listReportsOfUnfinishedRentals,
} from '../../database/repositories/reportRepository';
import { listActiveVehicleIds } from '../../database/repositories/vehicleRepository';
import type { MediaReference } from '../../domain/entities/fields';
import { isSignedReport } from '../../domain/entities/report';
import { collectKnownDamage } from '../../domain/knownDamage';
import { listMediaIds } from '../../domain/mediaReferences';
import { readBranding } from '../brandingService';
import type { ServiceContext } from '../serviceContext';

/** Decides which files a phone needs in order to work offline. */
export function createReferenceMediaService({ database }: ServiceContext) {
  /** Lists the logo, the check-in photos of unfinished rentals, and each vehicle's cover and known damage. */
  function listReferenceMedia(): Promise<MediaReference[]> {
    return database.runQuery(async executor => {
      const { logo } = await readBranding(executor);
      const references = logo ? [logo] : [];

      const reports = await listReportsOfUnfinishedRentals(executor);
      for (const report of reports.filter(isSignedReport)) {
        if (report.type === 'checkin') {
          references.push(...report.signedContent.photos);
        }
      }
      for (const vehicleId of await listActiveVehicleIds(executor)) {
        references.push(...(await listVehicleMedia(executor, vehicleId)));
      }
      return references;
    });
  }

  /** Lists the files of drafts, of rentals that are not closed, and of records that lack a PDF. */
  function listUnfinishedMediaIds(): Promise<string[]> {
    return database.runQuery(async executor => {
      const records = [
        ...(await listReportsOfUnfinishedRentals(executor)),
        ...(await listAddendaNeedingPdf(executor)),
      ];
      const draftPhotos = (await listAddendumDrafts(executor)).flatMap(
        draft => draft.photos,
      );
      return [
        ...records.flatMap(listMediaIds),
        ...draftPhotos.map(photo => photo.mediaId),
      ];
    });
  }

  return { listReferenceMedia, listUnfinishedMediaIds };
}

async function listVehicleMedia(
  executor: Executor,
  vehicleId: string,
): Promise<MediaReference[]> {
  const report = await findLatestSignedReport(executor, vehicleId);
  if (!report) {
    return [];
  }
  const damageByZoneId = collectKnownDamage(
    report.signedContent,
    await listAddendaSince(executor, report),
  );
  const damagePhotos = [...damageByZoneId.values()].map(damage => damage.photo);
  return [report.cover, ...damagePhotos].flatMap(reference => reference ?? []);
}
