import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignedRecord } from '../../domain/entities/records';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Notice } from '../components/Notice';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { RenterEmailSheet } from './RenterEmailSheet';
import { useSendToRenter } from './useSendToRenter';

interface SendActionsProps {
  /** It must have its PDF. */
  record: SignedRecord;
  sideButton: ReactNode;
  /** Becomes the main action once `record` is sent. */
  onDone?: () => void;
}

/**
 * The footer that mails a record's PDFs, then asks whether the mail was sent.
 * The question is inline, because iOS cannot present a sheet while its composer is open.
 */
export function SendActions({ record, sideButton, onDone }: SendActionsProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const sending = useSendToRenter(record);
  const renterName = record.signedContent.renter.fullName;
  const isSent = record.sentAt !== null;
  const isRepeat = isSent || sending.needsConfirmation;

  const sendButton = (
    <Button
      variant={isRepeat ? 'secondary' : 'primary'}
      icon={isRepeat || isCompact ? undefined : 'email-fast-outline'}
      label={isRepeat ? t('reports.send.again') : t('reports.send.action')}
      busy={sending.isSending}
      onPress={sending.sendMail}
    />
  );

  return (
    <>
      {sending.isDifferentialOmitted && (
        <Notice tone="warning" message={t('reports.send.withoutComparison')} />
      )}
      {sending.needsConfirmation ? (
        <>
          <View style={styles.question}>
            <AppText
              accessibilityLiveRegion="polite"
              variant="bodyStrong"
              numberOfLines={3}
              style={styles.questionText}
            >
              {t('reports.send.question', { name: renterName })}
            </AppText>
            <Button
              variant="text"
              label={t('reports.send.notYet')}
              onPress={sending.dismissConfirmation}
            />
          </View>
          <ButtonRow>
            {sendButton}
            <Button
              icon="check"
              label={t('reports.send.markAsSent')}
              onPress={sending.markAsSent}
            />
          </ButtonRow>
        </>
      ) : (
        <ButtonRow>
          {sideButton}
          {sendButton}
          {isSent && onDone && (
            <Button label={t('common.done')} onPress={onDone} />
          )}
        </ButtonRow>
      )}
      <RenterEmailSheet {...sending.emailSheetProps} renterName={renterName} />
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    question: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    questionText: { flex: 1 },
  });
}
