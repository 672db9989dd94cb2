import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../../i18n/dateFormat';
import { describeAddendumSubject } from '../../../i18n/identityText';
import type { AddendumDetails } from '../../../services/reports/addendumService';
import { AppText } from '../../../shared/components/AppText';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Plate } from '../../../shared/components/Plate';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { EvidenceSection } from '../../../shared/report/EvidenceSection';
import { RecordActions } from '../../../shared/report/RecordActions';
import { RecordStatusPill } from '../../../shared/report/RecordStatusPill';
import { SentStatusRow } from '../../../shared/report/SentStatusRow';
import { SignerCard } from '../../../shared/report/SignerCard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AddendumFindings } from '../components/AddendumFindings';

export function AddendumScreen({ navigation, route }: ScreenProps<'Addendum'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addenda } = useServices();
  const { addendumId } = route.params;
  const query = useLiveQuery(['addendum', addendumId], () =>
    addenda.getAddendum(addendumId),
  );

  function renderScreen({ addendum, receivedAt }: AddendumDetails) {
    const content = addendum.signedContent;
    const { report, vehicle, renter, signature, utcOffsetMinutes } = content;
    const context = { t, language, utcOffsetMinutes };
    return (
      <Screen
        header={
          <ScreenHeader
            title={t('domain.addendum')}
            subtitle={formatTimestamp(
              content.signedAt,
              'shortDateTime',
              context,
            )}
            onBack={navigation.goBack}
            trailing={<RecordStatusPill status={addendum.status} />}
          />
        }
        footer={<RecordActions record={addendum} pdfKind="addendum" />}
      >
        <CardList>
          <ListRow
            title={vehicle.name}
            subtitle={renter.fullName}
            trailing={<Plate plate={vehicle.plate} />}
          />
          <SentStatusRow sentAt={addendum.sentAt} />
        </CardList>
        <AddendumFindings content={content} />
        <AppText variant="secondary">
          {`${describeAddendumSubject(report, context)}. ${t('pdf.addendum.scope')}`}
        </AppText>
        <SignerCard
          signer={{ role: t('pdf.addendum.author'), signature }}
          utcOffsetMinutes={utcOffsetMinutes}
        />
        <EvidenceSection record={addendum} receivedAt={receivedAt} />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title={t('domain.addendum')}>
      {renderScreen}
    </QueryScreen>
  );
}
