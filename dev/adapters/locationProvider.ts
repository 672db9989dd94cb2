import type { LocationProvider } from '../../src/interfaces/LocationProvider';
import { phoneStore } from '../phoneStore';

const ANNECY_COORDINATES = { lat: 45.89925, lng: 6.12938 };

export const locationProvider: LocationProvider = {
  requestCoordinates: async () =>
    phoneStore.getState().isLocationDenied ? null : ANNECY_COORDINATES,
};
