import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import type { Theme, Tone } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

interface FactListProps {
  facts: { icon: IconName; text: string }[];
  tone: Tone;
}

export function FactList({ facts, tone }: FactListProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.list}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={22} tone={tone} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    list: { gap: spacing.md },
    fact: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1 },
  });
}
