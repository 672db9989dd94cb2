import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../theme/illustrationColors';
import { VanDrawing } from './VanDrawing';

/** Fills its parent. The van stays whole at aspect ratios from 1 to 2. */
export function VanPlaceholder() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 230 196"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={230} height={196} fill={COLORS.sky} />
      <Path
        d="M0 98L44 66L100 104L160 96L202 76L230 96V130H0Z"
        fill={COLORS.mountain}
      />
      <Path d="M0 108Q50 94 115 106T230 100V130H0Z" fill={COLORS.grass} />
      <Rect y={124} width={230} height={72} fill={COLORS.road} />
      <Ellipse
        cx={115}
        cy={147}
        rx={98}
        ry={5}
        fill={COLORS.tyre}
        opacity={0.3}
      />
      <VanDrawing transform="translate(22 49)" />
    </Svg>
  );
}
