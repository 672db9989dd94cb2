import { Switch } from 'react-native';

import { getTint } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const { color, spacing } = useTheme();

  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          thumbColor={color.paper}
          trackColor={{
            false: getTint(color.neutral, 0.55),
            true: color.primary,
          }}
        />
      }
    />
  );
}
