import type { ComparedZone } from '../../../domain/comparedSubjects';
import { isZoneChanged } from '../../../domain/comparison';
import { joinParts } from '../../../domain/text';
import { translateZoneName } from '../../../i18n/domainText';
import {
  describeKnownDamage,
  describeRewrittenNote,
} from '../../../i18n/entryText';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { CardHeading } from '../../../shared/report/CardHeading';
import { useTextContext } from '../../../shared/report/useTextContext';
import {
  ZONE_CHANGE_APPEARANCE,
  ZoneChangePill,
} from '../../../shared/report/ZoneChangePill';
import { PhotoPair, type ReportPair } from './PhotoPair';

interface ComparedZoneCardProps {
  zone: ComparedZone;
  reports: ReportPair;
}

export function ComparedZoneCard({ zone, reports }: ComparedZoneCardProps) {
  const context = useTextContext(reports.checkout);
  const name = translateZoneName(zone.name, context.language);
  const note = (zone.after ?? zone.before)?.note.trim() ?? '';
  const rewrittenNote = describeRewrittenNote(zone, context);
  const noteText = joinParts(
    rewrittenNote
      ? [rewrittenNote.before, rewrittenNote.after]
      : [
          note,
          describeKnownDamage(zone.after?.knownDamage ?? null, note, context),
        ],
    '\n',
  );

  return (
    <Card
      tone={
        isZoneChanged(zone)
          ? ZONE_CHANGE_APPEARANCE[zone.change].tone
          : undefined
      }
    >
      <CardHeading title={name}>
        <ZoneChangePill change={zone.change} />
      </CardHeading>
      <PhotoPair title={name} photos={zone.photos} reports={reports} />
      {noteText !== '' && <AppText variant="secondary">{noteText}</AppText>}
    </Card>
  );
}
