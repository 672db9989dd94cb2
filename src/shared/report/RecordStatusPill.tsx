import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportStatus } from '../../domain/entities/report';
import { Icon } from '../components/Icon';
import { Pill } from '../components/Pill';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';

/** For a screen's header. A narrow window shows only the lock, which leaves room for the title. */
export function RecordStatusPill({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const label = t(`domain.reportStatus.${status}`);
  const tone = status === 'draft' ? 'primary' : 'success';
  const icon = status === 'draft' ? 'pencil' : 'lock';

  return isNarrow && status !== 'draft' ? (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} />
    </View>
  ) : (
    <Pill tone={tone} icon={icon} label={label} />
  );
}
