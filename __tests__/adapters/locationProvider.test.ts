import { createLocationProvider } from '../../src/adapters/locationProvider';

const COORDINATES = { lat: 45.9, lng: 6.1 };

function reportPosition(onSuccess) {
  onSuccess({ coords: { latitude: 45.9, longitude: 6.1 } });
}

function requestOnIos(status, getCurrentPosition = reportPosition) {
  const geolocation = {
    getCurrentPosition,
    requestAuthorization: async () => status,
  };
  return createLocationProvider({ geolocation }, 'ios').requestCoordinates();
}

function requestOnAndroid(
  { fine, coarse },
  getCurrentPosition = reportPosition,
) {
  const androidPermissions = {
    requestMultiple: async () => ({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    }),
  };
  return createLocationProvider(
    { geolocation: { getCurrentPosition }, androidPermissions },
    'android',
  ).requestCoordinates();
}

it('returns the coordinates when iOS grants permission', async () => {
  expect(await requestOnIos('granted')).toEqual(COORDINATES);
});

it.each(['denied', 'disabled', 'restricted'])(
  'returns null when iOS reports %s',
  async status => {
    expect(await requestOnIos(status)).toBeNull();
  },
);

it('accepts the approximate location alone on Android', async () => {
  expect(await requestOnAndroid({ fine: 'denied', coarse: 'granted' })).toEqual(
    COORDINATES,
  );
});

it.each(['denied', 'never_ask_again'])(
  'returns null when Android reports %s',
  async status => {
    expect(await requestOnAndroid({ fine: status, coarse: status })).toBeNull();
  },
);

it('bypasses Google Play services on Android', async () => {
  const getCurrentPosition = jest.fn(reportPosition);

  await requestOnAndroid(
    { fine: 'granted', coarse: 'granted' },
    getCurrentPosition,
  );

  expect(getCurrentPosition.mock.lastCall[2].forceLocationManager).toBe(true);
});

it('returns null when positioning times out', async () => {
  const coordinates = await requestOnIos('granted', (_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  expect(coordinates).toBeNull();
});
