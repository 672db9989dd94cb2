import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportStatus } from '../../domain/entities/report';
import { Icon } from '../components/Icon';
import { Pill } from '../components/Pill';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** For a screen's header. A compact layout shows only the lock, which leaves room for the title. */
export function RecordStatusPill({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const label = t(`domain.reportStatus.${status}`);
  const tone = status === 'draft' ? 'primary' : 'success';
  const icon = status === 'draft' ? 'pencil' : 'lock';

  return isCompact && status !== 'draft' ? (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} />
    </View>
  ) : (
    <Pill tone={tone} icon={icon} label={label} />
  );
}
