import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useScrollProps } from '../hooks/useScrollProps';
import type { Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { SignatureCard } from './SignatureCard';
import { useSignature } from './useSignature';

export interface SignatureStepProps {
  header: ReactNode;
  signerName: string;
  submitLabel: string;
  /** Says what signing makes final. */
  lockMessage: string;
  /** Shown above the button. */
  footerContent?: ReactNode;
  onSign: (imageBase64: string | null) => Promise<void>;
  /** Scrolls above the pad, which stays in place. */
  children: ReactNode;
}

export function SignatureStep({
  header,
  signerName,
  submitLabel,
  lockMessage,
  footerContent,
  onSign,
  children,
}: SignatureStepProps) {
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps({ gap: useTheme().spacing.md });
  const isCompact = useIsCompactLayout();
  const { cardProps, submitSignature, isSigning } = useSignature(onSign);
  const lockNotice = <Notice icon="lock-outline" message={lockMessage} />;

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        <>
          {footerContent}
          <Button
            label={submitLabel}
            busy={isSigning}
            onPress={submitSignature}
          />
        </>
      }
    >
      <ScrollView {...scrollProps} persistentScrollbar>
        {children}
        {isCompact && lockNotice}
      </ScrollView>
      <View style={styles.padArea}>
        <SignatureCard {...cardProps} signerName={signerName} />
        {!isCompact && lockNotice}
      </View>
    </Screen>
  );
}

function createStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    padArea: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: color.outline,
    },
  });
}
