import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import type { ZoneReference } from '../../../domain/zoneReference';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { DraftZone } from './useZone';

/** Returns the function that opens the photos of `reference`, if it has any. */
export function useReferenceViewer(
  { name, plate }: DraftZone,
  { source, leadPhoto, photos }: ZoneReference,
): (() => void) | undefined {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (!leadPhoto) {
    return undefined;
  }
  return () =>
    navigation.navigate('PhotoViewer', {
      photos,
      photoId: leadPhoto.id,
      plate,
      title: joinParts([name, t(`wizard.reference.${source}`)]),
    });
}
