import { useTranslation } from 'react-i18next';

import type { Addendum } from '../../../domain/entities/addendum';
import { joinParts } from '../../../domain/text';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { formatKilometres } from '../../../i18n/numberFormat';
import { Banner } from '../../../shared/components/Banner';
import { useLanguage } from '../../../shared/hooks/useLanguage';

/** Says that the signed reading on screen no longer applies, if `addendum` corrects it. */
export function LaterCorrectionBanner({
  addendum,
}: {
  addendum: Addendum | undefined;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = addendum?.signedContent;

  if (!content?.odometerCorrection) {
    return null;
  }
  const { correctedKm, correctedDistanceKm } = content.odometerCorrection;
  const sentences = [
    t(`reports.correction.${content.report.type}`, {
      time: formatTimestamp(content.signedAt, 'dateTime', {
        ...content,
        language,
      }),
      reading: formatKilometres(correctedKm, language),
    }),
    correctedDistanceKm !== null &&
      t('reports.correction.distance', {
        distance: formatKilometres(correctedDistanceKm, language),
      }),
  ];
  return <Banner icon="counter" message={joinParts(sentences, ' ')} />;
}
