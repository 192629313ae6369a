import { randomUUID } from "expo-crypto";
import { hide } from "expo-splash-screen";
import { AppState, Linking } from "react-native";

import type { Clock, Lifecycle, Random } from "../system";

export const clock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now()
};

export const random: Random = { createId: () => randomUUID() };

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive")
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => hide(),
  openSystemSettings: () => void Linking.openSettings()
};
