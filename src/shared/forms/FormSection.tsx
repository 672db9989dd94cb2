import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface FormSectionProps {
  title: string;
  description?: string;
}

/** The heading of a group of fields. `SectionHeader` would look like one more field label. */
export function FormSection({ title, description }: FormSectionProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {!!description && <AppText variant="secondary">{description}</AppText>}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ section: { gap: 2, marginTop: spacing.sm } });
}
