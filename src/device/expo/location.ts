import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync
} from "expo-location";

import type { LatitudeResult, Locator } from "../location";

const TIMEOUT_MS = 10_000;

/** `getCurrentPositionAsync` has no timeout option. */
function readWithTimeout(): Promise<LatitudeResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: "unavailable" }), TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Lowest })
      .then(({ coords }) =>
        resolve({ status: "read", latitude: Math.round(coords.latitude * 10) / 10 })
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locator: Locator = {
  async readLatitude() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      return granted ? await readWithTimeout() : { status: "denied" };
    } catch {
      return { status: "unavailable" };
    }
  }
};
