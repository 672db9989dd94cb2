import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { DRAWINGS } from './illustrations/drawings';

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps) {
  const { color } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 230 230">
        <Circle cx={115} cy={115} r={115} fill={color.primary} opacity={0.25} />
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}
