import type { ReactNode } from 'react';

import type { ReportDocument } from '../../../domain/entities/report';
import { isEquipmentComplete } from '../../../domain/equipmentStatus';
import { listAgreedRates } from '../../../i18n/settlementText';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { EquipmentPill } from '../../../shared/report/EquipmentPill';
import { ReadingStats } from '../../../shared/report/ReadingStats';
import { useTextContext } from '../../../shared/report/useTextContext';
import { ValueCard } from '../../../shared/report/ValueCard';
import { FullReportRow } from './FullReportRow';
import { ZoneSummaryRow } from './ZoneSummaryRow';

interface CheckinSummaryProps {
  document: ReportDocument;
  /** Shown last. */
  children: ReactNode;
}

export function CheckinSummary({ document, children }: CheckinSummaryProps) {
  const context = useTextContext(document);
  const { t } = context;
  const zones = document.zoneEntries.filter(
    entry => entry.condition === 'damaged',
  );
  const items = document.equipmentEntries.filter(
    entry => !isEquipmentComplete(entry),
  );

  return (
    <>
      <ReadingStats document={document} />
      <CardList>
        {zones.map(entry => (
          <ZoneSummaryRow
            key={entry.id}
            name={entry.zoneNameSnapshot}
            entry={entry}
            document={document}
            pill={
              // Damage first recorded today also predates this rental.
              <ZoneStatusPill
                status="knownDamage"
                label={t('signing.summary.existing')}
              />
            }
          />
        ))}
        {items.map(entry => (
          <ListRow
            key={entry.id}
            title={entry.nameSnapshot}
            trailing={<EquipmentPill entry={entry} />}
          />
        ))}
        {zones.length + items.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('signing.summary.noDamage')}
          />
        )}
        <FullReportRow reportId={document.reportId} />
      </CardList>
      <ValueCard
        title={t('pdf.rates.title')}
        lines={listAgreedRates(document.rental, context)}
      />
      {children}
    </>
  );
}
