import type { ZoneStatus } from '../../domain/zoneStatus';
import type { Tone } from '../theme/theme';
import type { IconName } from './Icon';

export const ZONE_STATUS_APPEARANCE: Record<
  ZoneStatus,
  { tone: Tone; icon: IconName }
> = {
  pending: { tone: 'neutral', icon: 'camera-outline' },
  ok: { tone: 'success', icon: 'check' },
  repaired: { tone: 'success', icon: 'wrench' },
  knownDamage: { tone: 'warning', icon: 'history' },
  newDamage: { tone: 'danger', icon: 'alert' },
};
