export interface Switches {
  isOffline: boolean;
  isCameraDenied: boolean;
  isCameraFailing: boolean;
  isLocationDenied: boolean;
  isStorageFull: boolean;
  isVanScratched: boolean;
  isTextLarge: boolean;
}

/** The part of the simulated phone's state that survives a relaunch. */
export interface PhoneConditions extends Switches {
  /** Added to the computer's time. */
  clockOffsetMs: number;
  /** Photos that the camera returns in order, repeating. Empty for the drawings. */
  photoUrls: string[];
  captureCount: number;
}

export const CONDITIONS_STORAGE_KEY = 'phoneConditions';

export const DEFAULT_CONDITIONS: PhoneConditions = {
  isOffline: false,
  isCameraDenied: false,
  isCameraFailing: false,
  isLocationDenied: false,
  isStorageFull: false,
  isVanScratched: false,
  isTextLarge: false,
  clockOffsetMs: 0,
  photoUrls: [],
  captureCount: 0,
};
