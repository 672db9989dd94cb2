import type { ReportDocument } from '../../../../domain/entities/report';
import type { ZoneSummary } from '../../../../domain/summaries';
import { sortBySeverity } from '../../../../domain/zoneStatus';
import { CardList } from '../../../../shared/components/CardList';
import { ZoneRow } from './ZoneRow';

interface ZoneListProps {
  document: ReportDocument;
  zones: ZoneSummary[];
  onPressZone: (zoneEntryId: string) => void;
}

/** The completed zones, with damage first. Pending zones are listed as blockers. */
export function ZoneList({ document, zones, onPressZone }: ZoneListProps) {
  const completedZones = zones.filter(zone => zone.status !== 'pending');

  if (completedZones.length === 0) {
    return null;
  }
  return (
    <CardList>
      {sortBySeverity(completedZones).map(zone => (
        <ZoneRow
          key={zone.id}
          document={document}
          zone={zone}
          onPress={() => onPressZone(zone.id)}
        />
      ))}
    </CardList>
  );
}
