import type { PhotoSets } from '../../../domain/comparedSubjects';
import type { Comparison } from '../../../domain/comparison';
import { getFuelLabel } from '../../../i18n/domainText';
import { describeLevel } from '../../../i18n/entryText';
import { formatEighths, formatKilometres } from '../../../i18n/numberFormat';
import { useTextContext } from '../../../shared/report/useTextContext';
import { ValueCard } from '../../../shared/report/ValueCard';
import { PhotoPair, type ReportPair } from './PhotoPair';

interface ComparedReadingsCardProps {
  comparison: Comparison;
  dashboardPhotos: PhotoSets;
  reports: ReportPair;
}

/** The odometer, the fuel and each level, from pick-up to return. */
export function ComparedReadingsCard({
  comparison,
  dashboardPhotos,
  reports,
}: ComparedReadingsCardProps) {
  const { checkin, checkout } = reports;
  const context = useTextContext(checkout);
  const { t, language } = context;

  function describeChange(before: string, after: string): string {
    return before === after
      ? t('reports.comparison.sameValue', { value: after })
      : `${before} → ${after}`;
  }

  const lines = [
    {
      label: t('domain.odometer'),
      value: describeChange(
        formatKilometres(comparison.startKm, language),
        checkout.odometerKm === null
          ? t('domain.notRecorded')
          : formatKilometres(checkout.odometerKm, language),
      ),
    },
    {
      label: getFuelLabel(checkout.vehicle.fuelType, language),
      value: describeChange(
        formatEighths(checkin.fuelEighths),
        formatEighths(checkout.fuelEighths),
      ),
    },
    ...comparison.levels
      .filter(({ before, after }) => before !== null || after !== null)
      .map(({ kind, before, after }) => ({
        label: t(`domain.levelKind.${kind}`),
        value: describeChange(
          describeLevel(before, context),
          describeLevel(after, context),
        ),
      })),
  ];

  return (
    <ValueCard title={t('reports.comparison.readings')} lines={lines}>
      <PhotoPair
        title={t('pdf.dashboard')}
        photos={dashboardPhotos}
        reports={reports}
      />
    </ValueCard>
  );
}
