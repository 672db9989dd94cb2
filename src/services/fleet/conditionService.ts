import {
  listAddendaSince,
  listVehicleAddenda,
} from '../../database/repositories/addendumRepository';
import {
  findLatestSignedReport,
  listReportsWithDamageChanges,
} from '../../database/repositories/reportRepository';
import { readVehicleLayout } from '../../database/repositories/vehicleRepository';
import {
  buildDamageHistory,
  type DamageEvent,
} from '../../domain/damageHistory';
import type { Photo } from '../../domain/entities/photo';
import type { SignedContent } from '../../domain/entities/report';
import type { KnownDamage } from '../../domain/entities/reportEntries';
import { collectKnownDamage } from '../../domain/knownDamage';
import type { ZoneLayout } from '../../domain/vehicleLayout';
import { listZonePhotos } from '../../domain/zoneStatus';
import type { ServiceContext } from '../serviceContext';

export interface ZoneCondition extends ZoneLayout {
  latestPhoto: Photo | null;
  knownDamage: KnownDamage | null;
}

/** What the signed reports say about a vehicle. */
export function createConditionService({ database }: ServiceContext) {
  function listZoneConditions(vehicleId: string): Promise<ZoneCondition[]> {
    return database.runQuery(async executor => {
      const layout = await readVehicleLayout(executor, vehicleId);
      const report = await findLatestSignedReport(executor, vehicleId);
      const damageByZoneId =
        report &&
        collectKnownDamage(
          report.signedContent,
          await listAddendaSince(executor, report),
        );

      return layout.map(({ zone, equipmentItems }) => ({
        zone,
        equipmentItems,
        latestPhoto: report && findZonePhoto(report.signedContent, zone.id),
        knownDamage: damageByZoneId?.get(zone.id) ?? null,
      }));
    });
  }

  function listDamageHistory(vehicleId: string): Promise<DamageEvent[]> {
    return database.runQuery(async executor =>
      buildDamageHistory(
        await listReportsWithDamageChanges(executor, vehicleId),
        await listVehicleAddenda(executor, vehicleId),
      ),
    );
  }

  return { listZoneConditions, listDamageHistory };
}

function findZonePhoto(
  { zoneEntries, photos }: SignedContent,
  zoneId: string,
): Photo | null {
  const entry = zoneEntries.find(candidate => candidate.zoneId === zoneId);
  return (entry && listZonePhotos(entry, photos)[0]) ?? null;
}
