import type { ReportDocument } from '../../domain/entities/report';
import { convertEighthsToLitres } from '../../domain/fuel';
import { joinParts } from '../../domain/text';
import { getFuelLabel } from '../../i18n/domainText';
import {
  formatEighths,
  formatLitres,
  formatNumber,
} from '../../i18n/numberFormat';
import { describeBalance } from '../../i18n/settlementText';
import { StatRow } from '../components/StatRow';
import { StatTile } from '../components/StatTile';
import { useTextContext } from './useTextContext';

export function ReadingStats({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t, language } = context;
  const { odometerKm, fuelEighths, type, vehicle } = document;
  const litres = convertEighthsToLitres(fuelEighths, vehicle);
  const balance = describeBalance(document, context);

  return (
    <StatRow>
      <StatTile
        label={t('domain.odometer')}
        value={odometerKm === null ? '–' : formatNumber(odometerKm, language)}
        caption="km"
      />
      <StatTile
        label={getFuelLabel(vehicle.fuelType, language)}
        value={formatEighths(fuelEighths)}
        caption={litres === null ? undefined : formatLitres(litres, language)}
      />
      <StatTile
        label={t('domain.deposit')}
        value={balance.amount}
        caption={
          type === 'checkin'
            ? t('pdf.held')
            : joinParts([
                balance.label,
                balance.isProvisional && t('domain.estimateToFollow'),
              ])
        }
        tone={balance.isDue ? 'danger' : undefined}
      />
    </StatRow>
  );
}
