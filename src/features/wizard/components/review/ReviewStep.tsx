import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Card } from '../../../../shared/components/Card';
import { CardList } from '../../../../shared/components/CardList';
import { Screen } from '../../../../shared/components/Screen';
import { ZoneMap } from '../../../../shared/components/ZoneMap';
import { ZoneStatusCounts } from '../../../../shared/report/ZoneStatusCounts';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useBlockers } from '../../hooks/useBlockers';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';
import { useZones } from '../../hooks/useZones';
import { DeleteDraftButton } from '../DeleteDraftButton';
import { StepHeader } from '../StepHeader';
import { BlockerList } from './BlockerList';
import { ReviewFooter } from './ReviewFooter';
import { SummaryCard } from './SummaryCard';
import { TextRow } from './TextRow';
import { ZoneList } from './ZoneList';

export function ReviewStep() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openStep } = useWizard();
  const document = useDraft(details => details.document);
  const zones = useZones();
  const blockers = useBlockers();
  const scrollRef = useRef<ScrollView>(null);

  function openZone(zoneEntryId: string) {
    const blocker = blockers.find(
      ({ step }) => step.zoneEntryId === zoneEntryId,
    );
    openStep(
      blocker?.step ?? { name: 'details', zoneEntryId, isFromReview: true },
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StepHeader title={t('wizard.review.title')} />}
      footer={
        <ReviewFooter
          blockers={blockers}
          onBlocked={() => scrollRef.current?.scrollTo({ y: 0 })}
        />
      }
    >
      <Card style={styles.mapCard}>
        <View style={styles.map}>
          <ZoneMap zones={zones} onPressZone={openZone} />
        </View>
        <ZoneStatusCounts zones={zones} />
      </Card>
      <BlockerList blockers={blockers} />
      <SummaryCard document={document} />
      <ZoneList document={document} zones={zones} onPressZone={openZone} />
      <CardList>
        <TextRow
          title={t('domain.remarks')}
          icon="comment-text-outline"
          text={document.remarks.trim() || t('wizard.remarks.empty')}
        />
        <TextRow
          title={t('domain.legalNotices')}
          icon="scale-balance"
          text={document.legalNoticesText}
        />
      </CardList>
      <DeleteDraftButton />
    </Screen>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    mapCard: { gap: 0, paddingTop: 0 },
    // The touch targets need the card's whole width.
    map: { marginHorizontal: -spacing.card },
  });
}
