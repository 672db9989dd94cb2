export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Requests permission. Resolves to null on denial, timeout or no signal. */
  requestCoordinates(): Promise<Coordinates | null>;
}
