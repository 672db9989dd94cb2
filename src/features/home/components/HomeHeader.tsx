import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../../i18n/dateFormat';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useSyncBadge } from '../../../shared/sync/useSyncBadge';

export function HomeHeader({ today }: { today: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const badge = useSyncBadge();
  const dateStyle = useIsCompactLayout() ? 'dayMonth' : 'weekdayDayMonth';

  return (
    <TabHeader
      eyebrow={formatCalendarDate(today, dateStyle, language)}
      title={t('home.title')}
      trailing={
        <>
          <Chip
            {...badge}
            variant="action"
            accessibilityLabel={`${t('sync.title')}, ${badge.label}`}
            onPress={() => navigation.navigate('SyncLog')}
          />
          <IconButton
            icon="cog-outline"
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
