import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Notice } from './Notice';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string | null;
  /** A control beside the input, such as a camera button. */
  accessory?: ReactNode;
}

export function FieldLayout({
  label,
  hideLabel = false,
  hint,
  error,
  accessory,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.field}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <View style={styles.row}>
        <View style={styles.input}>{children}</View>
        {accessory}
      </View>
      {!!error && <Notice tone="danger" message={error} />}
      {!error && !!hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

/** The outlined box of a field. `highlight` thickens the border without moving the content. */
export function getFieldBoxStyle(
  { color, radius, size, spacing }: Theme,
  highlight: Tone | null,
): ViewStyle {
  const borderWidth = highlight ? 2 : 1;
  return {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderColor: color[highlight ?? 'outline'],
    borderRadius: radius.field,
    backgroundColor: color.surface,
  };
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    field: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    input: { flex: 1 },
  });
}
