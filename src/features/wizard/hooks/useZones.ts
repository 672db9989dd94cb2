import { useMemo } from 'react';

import { summariseZones, type ZoneSummary } from '../../../domain/summaries';
import { translateZoneName } from '../../../i18n/domainText';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useDraft } from './useDraft';

/** The open draft's zones in walk-around order, named in the app's language. */
export function useZones(): ZoneSummary[] {
  const language = useLanguage();
  const zones = useDraft(({ document }) => summariseZones(document));

  return useMemo(
    () =>
      zones.map(zone => ({
        ...zone,
        name: translateZoneName(zone.name, language),
      })),
    [zones, language],
  );
}
