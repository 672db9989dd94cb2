import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../theme/illustrationColors';
import { VanDrawing } from './VanDrawing';

interface StrokeProps {
  path: string;
  color?: string;
  width?: number;
}

const BADGES = {
  add: { fill: COLORS.teal, path: 'M-10 0H10M0-10V10' },
  check: { fill: COLORS.green, path: 'M-10 1L-3 8L10-7' },
  alert: { fill: COLORS.coral, path: 'M0-11V2M0 11V11.1' },
  cross: { fill: COLORS.coral, path: 'M-8-8L8 8M8-8L-8 8' },
};

/** The contents of a 230 by 230 view box. */
export const DRAWINGS = {
  van: <VanDrawing transform="translate(24 68) scale(0.98)" />,
  renters: (
    <G>
      <Rect
        x={48}
        y={56}
        width={140}
        height={92}
        rx={12}
        fill={COLORS.hub}
        transform="rotate(6 118 102)"
      />
      <Rect x={36} y={68} width={152} height={98} rx={12} fill={COLORS.body} />
      <Rect x={36} y={82} width={152} height={6} fill={COLORS.teal} />
      <Rect x={49} y={100} width={48} height={54} rx={8} fill={COLORS.sky} />
      <Circle cx={73} cy={120} r={10} fill={COLORS.glass} />
      <Path d="M55 154C55 128 91 128 91 154Z" fill={COLORS.glass} />
      <Stroke path="M111 108H162" color={COLORS.glass} width={7} />
      <Stroke path="M110 124H170M110 138H140" />
      <Badge kind="add" />
    </G>
  ),
  calendar: (
    <G>
      <Rect x={48} y={56} width={134} height={122} rx={14} fill={COLORS.body} />
      <Path
        d="M48 88V70Q48 56 62 56H168Q182 56 182 70V88Z"
        fill={COLORS.teal}
      />
      <Stroke path="M80 47V66M150 47V66" color={COLORS.hub} width={8} />
      <Stroke
        path="M68 107H72M98 107H102M128 107H132M158 107H162M68 132H72M68 157H72M98 157H102M128 157H132"
        width={11}
      />
      <Stroke path="M99 132H161" color={COLORS.amber} width={18} />
      <Stroke
        path="M98 132H102M128 132H132M158 132H162"
        color={COLORS.glass}
        width={9}
      />
      <Badge kind="add" />
    </G>
  ),
  reports: (
    <G>
      <ReportPage />
      <Rect x={75} y={78} width={80} height={48} rx={6} fill={COLORS.sky} />
      <VanDrawing transform="translate(82 86) scale(0.355)" />
      <Stroke path="M77 139H140" />
      <Stroke
        path="M78 170C84 148 92 150 86 169C96 154 98 172 106 163S112 168 128 163"
        color={COLORS.glass}
        width={2.5}
      />
      <Badge kind="check" />
    </G>
  ),
  noResults: (
    <G>
      <ReportPage />
      <Stroke path="M77 84H150M77 100H120M77 116H104M77 132H98M77 148H104" />
      <Stroke path="M158 154L180 176" color={COLORS.teal} width={14} />
      <Circle
        cx={135}
        cy={130}
        r={32}
        fill={COLORS.sky}
        stroke={COLORS.teal}
        strokeWidth={9}
      />
      <Stroke path="M125 120L145 140M145 120L125 140" color={COLORS.glass} />
    </G>
  ),
  offline: (
    <G>
      <Path
        d="M70 160A35 35 0 0 1 66 90A48 48 0 0 1 158 92A34 34 0 0 1 162 160Z"
        fill={COLORS.body}
      />
      <Stroke path="M84 108Q113 84 142 108" width={8} />
      <Stroke
        path="M97 124Q113 111 129 124M113 140V140.1"
        color={COLORS.glass}
        width={8}
      />
      <Badge kind="cross" />
    </G>
  ),
  error: (
    <G>
      <VanDrawing transform="translate(28 62) scale(0.9)" />
      <Path
        d="M160 124L190 176H130Z"
        fill={COLORS.body}
        stroke={COLORS.coral}
        strokeWidth={9}
        strokeLinejoin="round"
      />
      <Stroke path="M160 145V156M160 165V165.1" color={COLORS.glass} />
    </G>
  ),
  cameraDenied: (
    <G>
      <Path
        d="M58 76H82L92 59H138L148 76H172Q186 76 186 90V152Q186 166 172 166H58Q44 166 44 152V90Q44 76 58 76Z"
        fill={COLORS.body}
      />
      <Rect x={44} y={116} width={142} height={7} fill={COLORS.teal} />
      <Rect x={158} y={88} width={16} height={10} rx={3} fill={COLORS.amber} />
      <Circle
        cx={115}
        cy={120}
        r={28}
        fill={COLORS.glass}
        stroke={COLORS.hub}
        strokeWidth={8}
      />
      <Stroke path="M101 118Q103 108 113 106" color={COLORS.sky} width={4} />
      <Badge kind="cross" />
    </G>
  ),
  storageFull: (
    <G>
      <Rect x={70} y={38} width={90} height={154} rx={16} fill={COLORS.body} />
      <Rect x={78} y={56} width={74} height={122} rx={8} fill={COLORS.glass} />
      <Stroke path="M106 47H124" width={4} />
      <Stroke
        path="M94 161H136M94 139H136M94 117H136"
        color={COLORS.teal}
        width={15}
      />
      <Stroke path="M94 95H136" color={COLORS.amber} width={15} />
      <Stroke path="M94 73H136" color={COLORS.coral} width={15} />
      <Badge kind="alert" />
    </G>
  ),
  allDone: (
    <G>
      <Circle cx={160} cy={58} r={16} fill={COLORS.amber} />
      <Path d="M22 140L80 54L122 106L148 82L208 140Z" fill={COLORS.mountain} />
      <Path d="M80 54L98 76L86 73L78 81L66 75Z" fill={COLORS.body} />
      <VanDrawing transform="translate(42 98) scale(0.76)" />
      <Badge kind="check" />
    </G>
  ),
};

function Stroke({ path, color = COLORS.seam, width = 5 }: StrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Badge({ kind }: { kind: keyof typeof BADGES }) {
  return (
    <G transform="translate(170 168)">
      <Circle r={24} fill={BADGES[kind].fill} />
      <Stroke path={BADGES[kind].path} color={COLORS.body} />
    </G>
  );
}

function ReportPage() {
  return (
    <G>
      <Rect
        x={56}
        y={48}
        width={104}
        height={136}
        rx={10}
        fill={COLORS.hub}
        transform="rotate(-7 108 116)"
      />
      <Rect x={62} y={44} width={106} height={142} rx={10} fill={COLORS.body} />
      <Stroke path="M78 63H122" color={COLORS.glass} width={7} />
    </G>
  );
}
