import { useTranslation } from 'react-i18next';

import type { ZoneStatus } from '../../domain/zoneStatus';
import { Pill } from './Pill';
import { ZONE_STATUS_APPEARANCE } from './zoneStatusAppearance';

interface ZoneStatusPillProps {
  status: ZoneStatus;
  /** Selects "New" over "New damage". */
  short?: boolean;
  /** Replaces the name of `status`, as in "5 OK". */
  label?: string;
}

export function ZoneStatusPill({
  status,
  short = false,
  label,
}: ZoneStatusPillProps) {
  const { t } = useTranslation();
  const statusName = short
    ? t(`domain.zoneStatusShort.${status}`)
    : t(`domain.zoneStatus.${status}`);

  return (
    <Pill {...ZONE_STATUS_APPEARANCE[status]} label={label ?? statusName} />
  );
}
