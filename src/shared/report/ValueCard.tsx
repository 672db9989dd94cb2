import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelledValue } from '../../i18n/settlementText';
import { Card } from '../components/Card';
import { KeyValueRow } from '../components/KeyValueRow';
import { SectionHeader } from '../components/SectionHeader';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface ValueCardProps {
  title: string;
  lines: LabelledValue[];
  children?: ReactNode;
}

/** A titled table of values. It renders nothing when `lines` is empty. */
export function ValueCard({ title, lines, children }: ValueCardProps) {
  const styles = useThemedStyles(createStyles);

  if (lines.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} />
      <View>
        {lines.map((line, index) => (
          <KeyValueRow key={index} compact {...line} />
        ))}
      </View>
      {children}
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ card: { gap: spacing.xs } });
}
