import type { PermissionsAndroid } from 'react-native';
import type * as Geolocation from 'react-native-geolocation-service';

import { MINUTE_MS } from '../domain/time';
import type {
  Coordinates,
  LocationProvider,
} from '../interfaces/LocationProvider';
import type { OperatingSystem } from './operatingSystem';

interface LocationLibraries {
  geolocation: Pick<
    typeof Geolocation,
    'getCurrentPosition' | 'requestAuthorization'
  >;
  androidPermissions: Pick<typeof PermissionsAndroid, 'requestMultiple'>;
}

const POSITION_OPTIONS: Geolocation.GeoOptions = {
  // Only satellite positioning works with no signal, and its first fix is slow.
  enableHighAccuracy: true,
  timeout: MINUTE_MS,
  maximumAge: 2 * MINUTE_MS,
  // Selects Android's own provider instead of Google Play services.
  forceLocationManager: true,
};

export function createLocationProvider(
  { geolocation, androidPermissions }: LocationLibraries,
  operatingSystem: OperatingSystem,
): LocationProvider {
  async function requestPermission(): Promise<boolean> {
    if (operatingSystem === 'ios') {
      return (
        (await geolocation.requestAuthorization('whenInUse')) === 'granted'
      );
    }
    // From Android 12, the user can grant the approximate location alone.
    const statuses = await androidPermissions.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
    return Object.values(statuses).includes('granted');
  }

  function readCoordinates(): Promise<Coordinates | null> {
    return new Promise(resolve => {
      geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  }

  return {
    async requestCoordinates() {
      return (await requestPermission()) ? readCoordinates() : null;
    },
  };
}
