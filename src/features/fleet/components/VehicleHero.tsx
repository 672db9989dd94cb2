import { StyleSheet, View } from 'react-native';

import { Plate } from '../../../shared/components/Plate';
import { Thumbnail } from '../../../shared/components/Thumbnail';
import { AvailabilityPill } from '../../../shared/lists/AvailabilityPill';
import { useMediaUri, usePhotoUri } from '../../../shared/media/useMediaUri';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { VehicleDetails } from '../hooks/useVehicleDetails';

export function VehicleHero({ details }: { details: VehicleDetails }) {
  const styles = useThemedStyles(createStyles);
  const { vehicle, cover, zones } = details;
  // A side view fills the wide frame best. The small cover shows until that photo is on this device.
  const heroZone =
    zones.find(({ zone }) => zone.region === 'rightSide') ?? zones[0];
  const { data: photoUri } = usePhotoUri(
    heroZone?.latestPhoto ?? null,
    vehicle.plate,
    'stamped',
  );
  const { data: coverUri } = useMediaUri(cover);

  return (
    <Thumbnail size="cover" uri={photoUri ?? coverUri}>
      <View style={styles.badges}>
        <View style={styles.availability}>
          <AvailabilityPill summary={details} />
        </View>
        <Plate plate={vehicle.plate} />
      </View>
    </Thumbnail>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    badges: { flex: 1, justifyContent: 'space-between', padding: spacing.sm },
    availability: {
      alignSelf: 'flex-end',
      maxWidth: '100%',
      borderRadius: radius.round,
      backgroundColor: color.surface,
    },
  });
}
