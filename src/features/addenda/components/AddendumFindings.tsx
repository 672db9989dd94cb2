import { useTranslation } from 'react-i18next';

import type { AddendumContent } from '../../../domain/entities/addendum';
import { translateZoneName } from '../../../i18n/domainText';
import { formatKilometres } from '../../../i18n/numberFormat';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { PhotoSection } from '../../../shared/report/PhotoSection';
import { ValueCard } from '../../../shared/report/ValueCard';

type Findings = Pick<
  AddendumContent,
  'text' | 'damagedZone' | 'photos' | 'odometerCorrection' | 'vehicle'
>;

export function AddendumFindings({ content }: { content: Findings }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    text,
    damagedZone,
    photos,
    odometerCorrection: correction,
    vehicle,
  } = content;
  const title = damagedZone
    ? translateZoneName(damagedZone.zoneNameSnapshot, language)
    : t('pdf.addendum.findings');
  const correctionLines = [
    { label: t('pdf.addendum.previousReading'), km: correction?.previousKm },
    { label: t('pdf.addendum.correctedReading'), km: correction?.correctedKm },
    { label: t('pdf.distanceDriven'), km: correction?.correctedDistanceKm },
  ].flatMap(({ label, km }) =>
    typeof km === 'number'
      ? { label, value: formatKilometres(km, language) }
      : [],
  );

  return (
    <>
      <Card tone={damagedZone ? 'danger' : undefined}>
        <PhotoSection title={title} plate={vehicle.plate} photos={photos}>
          {damagedZone && <ZoneStatusPill status="newDamage" />}
        </PhotoSection>
        <AppText>{text}</AppText>
      </Card>
      <ValueCard title={t('addenda.odometer.title')} lines={correctionLines} />
    </>
  );
}
