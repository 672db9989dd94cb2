import { useTranslation } from 'react-i18next';

import type { RentalStatus } from '../../domain/entities/rental';
import type { IconName } from '../components/Icon';
import { Pill } from '../components/Pill';
import type { Tone } from '../theme/theme';

const APPEARANCES: Record<RentalStatus, { tone: Tone; icon: IconName }> = {
  planned: { tone: 'info', icon: 'calendar-blank-outline' },
  active: { tone: 'primary', icon: 'road-variant' },
  closed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function RentalStatusPill({ status }: { status: RentalStatus }) {
  const { t } = useTranslation();
  return (
    <Pill {...APPEARANCES[status]} label={t(`domain.rentalStatus.${status}`)} />
  );
}
