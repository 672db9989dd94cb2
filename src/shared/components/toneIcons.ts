import type { Tone } from '../theme/theme';
import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
  info: 'information',
  neutral: 'information-outline',
};
