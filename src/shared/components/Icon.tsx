import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Hidden from screen readers: the surrounding control or text carries the name. */
export function Icon({ name, size, tone = 'onSurface' }: IconProps) {
  const theme = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={theme.color[tone]}
    />
  );
}
