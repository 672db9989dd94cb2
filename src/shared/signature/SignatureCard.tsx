import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useAdapters } from '../contexts';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { lightTheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { SignatureControl } from './useSignature';

const PAD_HEIGHT = 140;
const NARROW_PAD_HEIGHT = 104;

interface SignatureCardProps extends SignatureControl {
  signerName: string;
}

/**
 * Takes the `cardProps` of `useSignature`. Render it outside any scroll view,
 * which would intercept vertical strokes. Unmounting it erases the strokes.
 */
export function SignatureCard({
  signerName,
  padRef,
  isRefused,
  onEdit,
}: SignatureCardProps) {
  const { t } = useTranslation();
  const { SignaturePad } = useAdapters();
  const [hasStrokes, setHasStrokes] = useState(false);
  const padHeight = useIsNarrowWindow() ? NARROW_PAD_HEIGHT : PAD_HEIGHT;

  function handleStrokeStart() {
    setHasStrokes(true);
    onEdit();
  }

  function clearPad() {
    padRef.current?.clearSignature();
    setHasStrokes(false);
    onEdit();
  }

  return (
    <ThemeProvider preference="light">
      <View style={[styles.card, isRefused && styles.refusedCard]}>
        <View style={{ height: padHeight }}>
          <View style={styles.hint}>
            {isRefused && (
              <Notice tone="danger" message={t('errors.signatureTooSmall')} />
            )}
            {!isRefused && !hasStrokes && (
              <Notice icon="draw" message={t('signing.pad.hint')} />
            )}
          </View>
          <SignaturePad
            ref={padRef}
            accessibilityLabel={t('signing.pad.label', { name: signerName })}
            inkColor={color.onPaper}
            onStrokeStart={handleStrokeStart}
            onStrokeEnd={onEdit}
          />
        </View>
        <View style={styles.caption}>
          <AppText variant="secondary" numberOfLines={1} style={styles.name}>
            {signerName}
          </AppText>
          <Button variant="text" label={t('common.clear')} onPress={clearPad} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const { color, radius, spacing } = lightTheme;

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.card,
    backgroundColor: color.paper,
  },
  refusedCard: { borderColor: color.danger },
  hint: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: color.outline,
  },
  name: { flex: 1 },
});
