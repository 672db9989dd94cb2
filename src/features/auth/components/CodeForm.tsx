import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/signInCode';
import { AppText } from '../../../shared/components/AppText';
import { Button, type ButtonAction } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { useCodeEntry, type CodeEntryOptions } from '../hooks/useCodeEntry';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeFormProps extends CodeEntryOptions {
  submitLabel: string;
  onChangeEmail?: () => void;
}

export function CodeForm({
  submitLabel,
  onChangeEmail,
  ...options
}: CodeFormProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const entry = useCodeEntry(options);
  const isWrongCode = entry.errorCode === 'invalidCode';
  const needsNewCode = entry.errorCode === 'tooManyAttempts';

  function restartEntry() {
    entry.clearCode();
    inputRef.current?.focus();
  }

  function getMainAction(): ButtonAction {
    if (needsNewCode) {
      return { label: t('auth.code.resend'), onPress: entry.resendCode };
    }
    return {
      label: entry.errorMessage ? t('common.retry') : submitLabel,
      onPress: isWrongCode ? restartEntry : entry.submitCode,
    };
  }

  return (
    <View style={styles.form}>
      <AppText role="heading" variant="title">
        {t('auth.code.title')}
      </AppText>
      <View style={styles.recipient}>
        <AppText tone="neutral">{t('auth.code.sentTo')}</AppText>
        <AppText variant="bodyStrong">{options.challenge.email}</AppText>
      </View>
      <CodeField
        ref={inputRef}
        code={entry.code}
        isInvalid={isWrongCode || needsNewCode}
        onChangeText={entry.changeCode}
      />
      {!!entry.errorMessage && (
        <Notice tone="danger" message={entry.errorMessage} />
      )}
      <Button
        {...getMainAction()}
        variant={options.destructive ? 'danger' : 'primary'}
        busy={entry.isBusy}
        disabled={entry.code.length < SIGN_IN_CODE_LENGTH}
      />
      <View style={styles.links}>
        {!needsNewCode && (
          <ResendButton key={entry.challengeId} onPress={entry.resendCode} />
        )}
        {onChangeEmail && (
          <Button
            variant="text"
            label={t('auth.code.changeEmail')}
            onPress={onChangeEmail}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    form: { gap: spacing.lg, paddingHorizontal: spacing.sm },
    recipient: { marginBottom: spacing.md },
    link: { paddingHorizontal: 0 },
    links: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      marginTop: -spacing.md,
    },
  });
}
