import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../../domain/text';
import type { ZoneReference } from '../../../../domain/zoneReference';
import { ListRow } from '../../../../shared/components/ListRow';
import { useDeviceTime } from '../../../../shared/hooks/useDeviceTime';
import { PhotoThumbnail } from '../../../../shared/media/PhotoThumbnail';
import { useReferenceViewer } from '../../hooks/useReferenceViewer';
import type { DraftZone } from '../../hooks/useZone';

interface ReferenceRowProps {
  zone: DraftZone;
  reference: ZoneReference;
}

export function ReferenceRow({ zone, reference }: ReferenceRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();
  const openViewer = useReferenceViewer(zone, reference);
  const { source, recordedAt, damageNote, leadPhoto } = reference;
  const condition =
    damageNote === null
      ? t('wizard.reference.noDamage')
      : damageNote.trim() || t('domain.condition.damaged');

  return (
    <ListRow
      leading={
        leadPhoto && <PhotoThumbnail photo={leadPhoto} plate={zone.plate} />
      }
      title={t(`wizard.reference.${source}`)}
      subtitle={joinParts([
        formatTime(recordedAt, source === 'checkin' ? 'dayMonth' : 'shortDate'),
        condition,
      ])}
      chevron={leadPhoto !== null}
      onPress={openViewer}
    />
  );
}
