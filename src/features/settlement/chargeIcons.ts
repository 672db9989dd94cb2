import type { Charge } from '../../domain/entities/reportEntries';
import type { IconName } from '../../shared/components/Icon';

export const CHARGE_ICONS: Record<Charge['kind'], IconName> = {
  distance: 'road-variant',
  fuel: 'gas-station-outline',
  damage: 'alert-outline',
  equipment: 'toolbox-outline',
  cleaning: 'broom',
  other: 'receipt-text-outline',
};
