import { getRandomValues, randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide } from "expo-splash-screen";
import { AppState, Linking } from "react-native";

import type { Clock, Lifecycle, Random } from "../system";

export const clock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now()
};

export const random: Random = {
  createId: () => randomUUID(),
  createBytes: (length) => getRandomValues(new Uint8Array(length))
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive")
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => hide(),
  setKeepAwake: (isEnabled) =>
    void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  openSystemSettings: () => void Linking.openSettings()
};
