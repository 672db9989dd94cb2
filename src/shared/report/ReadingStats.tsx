import type { ReportDocument } from '../../domain/entities/report';
import { convertEighthsToLitres } from '../../domain/fuel';
import { getFuelLabel } from '../../i18n/domainText';
import {
  formatEighths,
  formatLitres,
  formatMoney,
  formatNumber,
} from '../../i18n/numberFormat';
import { StatRow } from '../components/StatRow';
import { StatTile } from '../components/StatTile';
import { useTextContext } from './useTextContext';

export function ReadingStats({ document }: { document: ReportDocument }) {
  const { t, language } = useTextContext(document);
  const { odometerKm, fuelEighths, depositCents, vehicle, rental } = document;
  const litres = convertEighthsToLitres(fuelEighths, vehicle);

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
        value={formatMoney(depositCents, rental.currency, language)}
        caption={t('pdf.held')}
      />
    </StatRow>
  );
}
