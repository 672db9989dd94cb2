import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useDeviceTime } from '../hooks/useDeviceTime';

export function SentStatusRow({ sentAt }: { sentAt: string | null }) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();

  return sentAt === null ? (
    <ListRow
      leading={<Icon name="email-alert-outline" tone="warning" />}
      title={t('reports.send.notSent')}
    />
  ) : (
    <ListRow
      leading={<Icon name="email-check-outline" tone="success" />}
      title={t('reports.send.sent')}
      subtitle={formatTime(sentAt, 'dateTime')}
    />
  );
}
