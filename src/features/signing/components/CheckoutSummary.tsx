import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isZoneChanged, type Comparison } from '../../../domain/comparison';
import type { ReportDocument } from '../../../domain/entities/report';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { StatTile } from '../../../shared/components/StatTile';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { ComparisonStats } from '../../../shared/report/ComparisonStats';
import { DepositCard } from '../../../shared/report/DepositCard';
import { EquipmentChangePill } from '../../../shared/report/EquipmentChangePill';
import { OdometerCorrectionBanner } from '../../../shared/report/OdometerCorrectionBanner';
import { ZoneChangePill } from '../../../shared/report/ZoneChangePill';
import { FullReportRow } from './FullReportRow';
import { ZoneSummaryRow } from './ZoneSummaryRow';

interface CheckoutSummaryProps {
  document: ReportDocument;
  comparison: Comparison;
  /** Shown under the changes and the charges. */
  children: ReactNode;
}

export function CheckoutSummary({
  document,
  comparison,
  children,
}: CheckoutSummaryProps) {
  const { t } = useTranslation();
  const zones = comparison.zones.filter(isZoneChanged);
  const changeCount = zones.length + comparison.equipmentChanges.length;
  const hasChanges = changeCount > 0;

  return (
    <>
      <ComparisonStats
        comparison={comparison}
        fuelType={document.vehicle.fuelType}
      >
        <StatTile
          label={t('signing.summary.changes')}
          value={String(changeCount)}
          caption={hasChanges ? t('signing.summary.toReview') : undefined}
          tone={hasChanges ? 'danger' : 'success'}
        />
      </ComparisonStats>
      <CardList>
        {zones.map(({ id, name, after, change }) => (
          <ZoneSummaryRow
            key={id}
            name={name}
            entry={after}
            document={document}
            pill={
              change === 'newDamage' ? (
                <ZoneStatusPill short status={change} />
              ) : (
                <ZoneChangePill change={change} />
              )
            }
          />
        ))}
        {comparison.equipmentChanges.map(change => (
          <ListRow
            key={change.id}
            title={change.name}
            trailing={<EquipmentChangePill change={change} />}
          />
        ))}
        {!hasChanges && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('signing.summary.noChanges')}
          />
        )}
        <FullReportRow reportId={document.reportId} />
      </CardList>
      <OdometerCorrectionBanner document={document} />
      {document.charges.length > 0 && <DepositCard document={document} />}
      {children}
    </>
  );
}
