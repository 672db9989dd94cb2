import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../theme/illustrationColors';

const WHEEL_CENTERS_X = [36, 149];

/** A campervan from the side, 186 by 96 units before `transform`. */
export function VanDrawing({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect x={27} width={83} height={6} rx={3} fill={COLORS.rack} />
      <Path
        d="M10 5.5H131Q140 5.5 146 13L166 42L179 47Q186 50 186 58V66H0V15.5Q0 5.5 10 5.5Z"
        fill={COLORS.body}
      />
      <Path d="M61.5 13V65M121 13V65" stroke={COLORS.seam} />
      <Rect x={12} y={22} width={34} height={17} rx={4} fill={COLORS.glass} />
      <Rect x={68} y={21} width={45} height={21} rx={4} fill={COLORS.glass} />
      <Path d="M128.5 19H141Q144 19 146 22L160 43H128.5Z" fill={COLORS.glass} />
      <Rect y={51} width={178} height={4} fill={COLORS.teal} />
      <Rect
        x={177}
        y={49}
        width={8.5}
        height={6}
        rx={1.5}
        fill={COLORS.amber}
      />
      <Rect y={65} width={186} height={13.5} fill={COLORS.trim} />
      {WHEEL_CENTERS_X.map(centerX => (
        <G key={centerX}>
          <Circle cx={centerX} cy={81} r={15} fill={COLORS.tyre} />
          <Circle cx={centerX} cy={81} r={8.3} fill={COLORS.hub} />
          <Circle cx={centerX} cy={81} r={2.8} fill={COLORS.rack} />
        </G>
      ))}
    </G>
  );
}
