import type { ReactNode } from 'react';

import type { ReportDocument } from '../../../domain/entities/report';
import type { ZoneEntry } from '../../../domain/entities/reportEntries';
import { findLeadPhoto, listZonePhotos } from '../../../domain/zoneStatus';
import { translateZoneName } from '../../../i18n/domainText';
import { ListRow } from '../../../shared/components/ListRow';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PhotoThumbnail } from '../../../shared/media/PhotoThumbnail';

interface ZoneSummaryRowProps {
  name: string;
  /** Null for a zone that only the check-in has. */
  entry: ZoneEntry | null;
  document: ReportDocument;
  pill: ReactNode;
}

export function ZoneSummaryRow({
  name,
  entry,
  document,
  pill,
}: ZoneSummaryRowProps) {
  const language = useLanguage();
  const navigation = useStackNavigation();
  const title = translateZoneName(name, language);
  const { plate } = document.vehicle;
  const photos = entry ? listZonePhotos(entry, document.photos) : [];
  const photo = findLeadPhoto(photos);

  function openPhoto(photoId: string) {
    navigation.navigate('PhotoViewer', {
      photos,
      photoId,
      plate,
      title,
      language,
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={entry?.note.trim()}
      leading={<PhotoThumbnail photo={photo} plate={plate} />}
      trailing={pill}
      onPress={photo ? () => openPhoto(photo.id) : undefined}
    />
  );
}
