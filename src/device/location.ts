export type LatitudeResult =
  { status: "read"; latitude: number } | { status: "denied" | "unavailable" };

export interface Locator {
  /** Reads the position once and returns only its latitude, rounded to 0.1°. */
  readLatitude(): Promise<LatitudeResult>;
}
