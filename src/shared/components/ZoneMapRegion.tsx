import { StyleSheet, View } from 'react-native';

import type { ZoneRegion } from '../../domain/entities/vehicle';
import { ZONE_MAP_SHAPES } from '../../domain/zoneMapPaths';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { getOverlayStyle, TOUCH_BOUNDS } from './zoneMapLayout';

const BADGE_SIZE = 26;

interface ZoneMapRegionProps {
  region: ZoneRegion;
  tone: Tone;
  icon: IconName;
  accessibilityLabel: string;
  onPress?: () => void;
}

/** The status icon and touch target of one region of the full-size map. */
export function ZoneMapRegion({
  region,
  tone,
  icon,
  accessibilityLabel,
  onPress,
}: ZoneMapRegionProps) {
  const { color } = useTheme();
  const { anchor } = ZONE_MAP_SHAPES[region];
  const bounds = TOUCH_BOUNDS[region];
  const badge = (
    <View
      style={[
        styles.badge,
        {
          left: `${(100 * (anchor.x - bounds.x)) / bounds.width}%`,
          top: `${(100 * (anchor.y - bounds.y)) / bounds.height}%`,
          borderColor: color.surface,
          backgroundColor: color[tone],
        },
      ]}
    >
      <Icon name={icon} size={14} tone="onPrimary" />
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={getOverlayStyle(bounds)}
    >
      {badge}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={getOverlayStyle(bounds)}
    >
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    margin: -BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: BADGE_SIZE / 2,
  },
});
