import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_QUANTITY } from '../../domain/limits';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the counted thing in the labels of both buttons. */
  accessibilityLabel: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({
  accessibilityLabel: name,
  value,
  onChange,
  min = 0,
  max = MAX_QUANTITY,
}: StepperProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        accessibilityLabel={t('common.decrease', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="reading"
        align="center"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="plus"
        accessibilityLabel={t('common.increase', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 34, paddingHorizontal: 6 },
});
