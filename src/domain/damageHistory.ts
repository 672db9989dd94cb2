import type { Addendum, AddendumContent } from './entities/addendum';
import type { Photo } from './entities/photo';
import type {
  ReportType,
  SignedContent,
  SignedReport,
} from './entities/report';
import { findLeadPhoto, getZoneStatus, listZonePhotos } from './zoneStatus';

/** Damage, at the report or addendum in which it first appeared. */
export interface DamageEvent {
  id: string;
  source: ReportType | 'addendum';
  reportId: string;
  rentalId: string;
  renterName: string;
  plate: string;
  zoneId: string;
  zoneName: string;
  note: string;
  photo: Photo | null;
  recordedAt: string;
  utcOffsetMinutes: number;
  repairedAt: string | null;
}

type Finding = Omit<DamageEvent, 'repairedAt'>;

/** Lists one vehicle's damage, newest first. `reports` are oldest first. */
export function buildDamageHistory(
  reports: SignedReport[],
  addenda: Addendum[],
): DamageEvent[] {
  const contents = reports.map(report => report.signedContent);
  return [
    ...contents.flatMap(listReportFindings),
    ...addenda.flatMap(addendum =>
      listAddendumFindings(addendum.signedContent),
    ),
  ]
    .map(finding => ({
      ...finding,
      repairedAt: findRepairTime(finding, contents),
    }))
    .sort(
      (first, second) =>
        Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
    );
}

function listReportFindings(content: SignedContent): Finding[] {
  return content.zoneEntries
    .filter(entry => entry.hasNewDamage)
    .map(entry => ({
      ...describeOrigin(content),
      id: `${content.reportId}/${entry.id}`,
      source: content.type,
      reportId: content.reportId,
      zoneId: entry.zoneId,
      zoneName: entry.zoneNameSnapshot,
      note: entry.note,
      photo: findLeadPhoto(listZonePhotos(entry, content.photos)),
    }));
}

function listAddendumFindings(content: AddendumContent): Finding[] {
  if (!content.damagedZone) {
    return [];
  }
  return [
    {
      ...describeOrigin(content),
      id: content.addendumId,
      source: 'addendum',
      reportId: content.report.id,
      zoneId: content.damagedZone.zoneId,
      zoneName: content.damagedZone.zoneNameSnapshot,
      note: content.text,
      photo: findLeadPhoto(content.photos),
    },
  ];
}

function describeOrigin(
  content: SignedContent | AddendumContent,
): Pick<
  Finding,
  'rentalId' | 'renterName' | 'plate' | 'recordedAt' | 'utcOffsetMinutes'
> {
  return {
    rentalId: content.rental.id,
    renterName: content.renter.fullName,
    plate: content.vehicle.plate,
    recordedAt: content.signedAt,
    utcOffsetMinutes: content.utcOffsetMinutes,
  };
}

function findRepairTime(
  finding: Finding,
  contents: SignedContent[],
): string | null {
  const repair = contents.find(
    ({ signedAt, zoneEntries, photos }) =>
      signedAt > finding.recordedAt &&
      zoneEntries.some(
        entry =>
          entry.zoneId === finding.zoneId &&
          getZoneStatus(entry, photos) === 'repaired',
      ),
  );
  return repair?.signedAt ?? null;
}
