import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ZoneRegion } from '../../domain/entities/vehicle';
import { ZONE_MAP_HEIGHT, ZONE_MAP_WIDTH } from '../../domain/zoneMapPaths';
import type { ZoneStatus } from '../../domain/zoneStatus';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { ColorName } from '../theme/theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Pill } from './Pill';
import { ZoneMapDrawing } from './ZoneMapDrawing';
import { FULL_MAP_BOUNDS, getOverlayStyle } from './zoneMapLayout';
import { ZoneMapRegion } from './ZoneMapRegion';
import { ZONE_STATUS_APPEARANCE } from './zoneStatusAppearance';

export interface ZoneMapZone {
  id: string;
  name: string;
  region: ZoneRegion | null;
  status: ZoneStatus;
}

interface ZoneMapProps {
  zones: readonly ZoneMapZone[];
  /** A `compact` map is decorative: it has no icons, pills or touch targets. */
  size?: 'compact' | 'full';
  currentZoneId?: string | null;
  onPressZone?: (zoneId: string) => void;
}

export function ZoneMap({
  zones,
  size = 'full',
  currentZoneId,
  onPressZone,
}: ZoneMapProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

  function findZone(region: ZoneRegion): ZoneMapZone | undefined {
    return zones.find(zone => zone.region === region);
  }

  function isOnMap(
    zone: ZoneMapZone,
  ): zone is ZoneMapZone & { region: ZoneRegion } {
    return zone.region !== null && findZone(zone.region) === zone;
  }

  function getAppearance({ id, status }: ZoneMapZone) {
    const { tone, icon } = ZONE_STATUS_APPEARANCE[status];
    return { icon, tone: id === currentZoneId ? 'primary' : tone };
  }

  function getRegionTone(region: ZoneRegion): ColorName {
    const zone = findZone(region);
    return zone ? getAppearance(zone).tone : 'outline';
  }

  function describeZone({ name, status }: ZoneMapZone): string {
    return `${name}, ${t(`domain.zoneStatus.${status}`)}`;
  }

  function renderPill(zone: ZoneMapZone) {
    return onPressZone ? (
      <Chip
        key={zone.id}
        {...getAppearance(zone)}
        variant="action"
        label={zone.name}
        accessibilityLabel={describeZone(zone)}
        onPress={() => onPressZone(zone.id)}
      />
    ) : (
      <View
        key={zone.id}
        accessible
        role="img"
        aria-label={describeZone(zone)}
        style={styles.pill}
      >
        <Pill {...getAppearance(zone)} label={zone.name} />
      </View>
    );
  }

  const drawing = <ZoneMapDrawing getRegionTone={getRegionTone} />;
  if (size === 'compact') {
    return (
      <View style={[styles.compactMap, isNarrow && styles.narrowMap]}>
        {drawing}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.frame}>
        <View style={styles.fullMap}>
          <View style={styles.drawing}>{drawing}</View>
          {zones.filter(isOnMap).map(zone => (
            <ZoneMapRegion
              key={zone.id}
              {...getAppearance(zone)}
              region={zone.region}
              accessibilityLabel={describeZone(zone)}
              onPress={onPressZone && (() => onPressZone(zone.id))}
            />
          ))}
        </View>
      </View>
      <ChipRow centered>
        {zones.filter(zone => !isOnMap(zone)).map(renderPill)}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  compactMap: { width: 110, aspectRatio: ZONE_MAP_WIDTH / ZONE_MAP_HEIGHT },
  narrowMap: { width: 84 },
  frame: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  fullMap: {
    width: '100%',
    aspectRatio: FULL_MAP_BOUNDS.width / FULL_MAP_BOUNDS.height,
  },
  drawing: getOverlayStyle({
    x: 0,
    y: 0,
    width: ZONE_MAP_WIDTH,
    height: ZONE_MAP_HEIGHT,
  }),
  pill: { maxWidth: '100%', paddingVertical: 4 },
});
