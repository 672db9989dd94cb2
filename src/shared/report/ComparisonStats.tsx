import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '../../domain/comparison';
import type { FuelType } from '../../domain/entities/vehicle';
import { getFuelLabel } from '../../i18n/domainText';
import {
  formatEighthsDifference,
  formatLitres,
  formatNumber,
} from '../../i18n/numberFormat';
import { StatRow } from '../components/StatRow';
import { StatTile } from '../components/StatTile';
import { useLanguage } from '../hooks/useLanguage';

interface ComparisonStatsProps {
  comparison: Comparison;
  fuelType: FuelType;
  /** The `StatTile` that follows distance and fuel. */
  children: ReactNode;
}

export function ComparisonStats({
  comparison,
  fuelType,
  children,
}: ComparisonStatsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { distanceKm, fuelDifferenceEighths, fuelDifferenceLitres } =
    comparison;

  return (
    <StatRow>
      <StatTile
        label={t('reports.driven')}
        value={distanceKm === null ? '–' : formatNumber(distanceKm, language)}
        caption="km"
      />
      <StatTile
        label={getFuelLabel(fuelType, language)}
        value={formatEighthsDifference(fuelDifferenceEighths)}
        caption={
          fuelDifferenceLitres
            ? formatLitres(fuelDifferenceLitres, language)
            : undefined
        }
      />
      {children}
    </StatRow>
  );
}
