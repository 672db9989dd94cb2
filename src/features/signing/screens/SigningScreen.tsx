import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';
import { SigningFlow } from '../components/SigningFlow';

export function SigningScreen({ route }: ScreenProps<'Signing'>) {
  const { t } = useTranslation();
  const { reports, signing } = useServices();
  const { reportId } = route.params;
  const query = useLiveQuery(['signing', reportId], async () => ({
    details: await reports.getReport(reportId),
    defaultSignerName: await signing.getDefaultSignerName(),
  }));

  return (
    <QueryScreen query={query} title={t('signing.title')}>
      {data => <SigningFlow {...data} />}
    </QueryScreen>
  );
}
