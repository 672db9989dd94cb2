import { useTranslation } from 'react-i18next';

import type { ZoneChange } from '../../domain/comparison';
import type { IconName } from '../components/Icon';
import { Pill } from '../components/Pill';
import { ZONE_STATUS_APPEARANCE } from '../components/zoneStatusAppearance';
import type { Tone } from '../theme/theme';

export const ZONE_CHANGE_APPEARANCE: Record<
  ZoneChange,
  { tone: Tone; icon: IconName }
> = {
  newDamage: ZONE_STATUS_APPEARANCE.newDamage,
  noteChanged: { tone: 'warning', icon: 'note-edit-outline' },
  recordedInAddendum: ZONE_STATUS_APPEARANCE.knownDamage,
  repaired: ZONE_STATUS_APPEARANCE.repaired,
  onlyInCheckout: { tone: 'info', icon: 'plus' },
  onlyInCheckin: { tone: 'info', icon: 'minus' },
  unchanged: ZONE_STATUS_APPEARANCE.ok,
};

export function ZoneChangePill({ change }: { change: ZoneChange }) {
  const { t } = useTranslation();
  return (
    <Pill
      {...ZONE_CHANGE_APPEARANCE[change]}
      label={t(`domain.zoneChange.${change}`)}
    />
  );
}
