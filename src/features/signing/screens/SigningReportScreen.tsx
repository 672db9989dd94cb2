import { I18nextProvider } from 'react-i18next';

import { getI18n, getTranslator } from '../../../i18n';
import { Button } from '../../../shared/components/Button';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import { ReportContent } from '../../../shared/report/ReportContent';
import type { ScreenProps } from '../../../shared/types/navigation';

export function SigningReportScreen({
  route,
  navigation,
}: ScreenProps<'SigningReport'>) {
  const { reportId, language } = route.params;
  const t = getTranslator(language);
  const query = useReportDetails(reportId);

  return (
    <I18nextProvider i18n={getI18n(language)}>
      <QueryScreen query={query} title={t('signing.reportTitle')}>
        {({ document }) => (
          <Screen
            layout="fixed"
            header={
              <ScreenHeader
                title={t('signing.reportTitle')}
                subtitle={t(`pdf.column.${document.type}`)}
                onBack={navigation.goBack}
              />
            }
            footer={
              <Button
                label={t('signing.backToSigning')}
                onPress={navigation.goBack}
              />
            }
          >
            <ReportContent document={document} />
          </Screen>
        )}
      </QueryScreen>
    </I18nextProvider>
  );
}
