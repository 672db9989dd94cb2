import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ZONE_REGIONS, type ZoneRegion } from '../../domain/entities/vehicle';
import {
  ZONE_MAP_AREA_OPACITY,
  ZONE_MAP_BODY_PATH,
  ZONE_MAP_SHAPES,
  ZONE_MAP_VIEW_BOX,
} from '../../domain/zoneMapPaths';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface ZoneMapDrawingProps {
  getRegionTone: (region: ZoneRegion) => ColorName;
}

/** Fills its parent. */
export function ZoneMapDrawing({ getRegionTone }: ZoneMapDrawingProps) {
  const { color } = useTheme();

  function renderRegion(region: ZoneRegion) {
    const { path, kind, strokeWidth } = ZONE_MAP_SHAPES[region];
    const regionColor = color[getRegionTone(region)];
    return (
      <Path
        key={region}
        d={path}
        fill={kind === 'area' ? regionColor : 'none'}
        fillOpacity={ZONE_MAP_AREA_OPACITY}
        stroke={regionColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    );
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={ZONE_MAP_VIEW_BOX}>
        <Path
          d={ZONE_MAP_BODY_PATH}
          fill={color.surfaceRaised}
          stroke={color.outline}
          strokeWidth={1.5}
        />
        {ZONE_REGIONS.map(renderRegion)}
      </Svg>
    </View>
  );
}
