import { randomUUID } from "expo-crypto";
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel
} from "expo-local-authentication";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync
} from "expo-screen-capture";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY
} from "expo-secure-store";
import { Platform } from "react-native";

import {
  SECRET_KEYS,
  type Authenticator,
  type ScreenPrivacy,
  type SecretStore
} from "../security";

export const authenticator: Authenticator = {
  async getEnrollment() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "none";
    return (await hasHardwareAsync()) && (await isEnrolledAsync())
      ? "biometric"
      : "credential";
  },
  async authenticate(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false
    });
    return success;
  }
};

export const secrets: SecretStore = {
  readSecret: (key) => getItemAsync(key),
  writeSecret: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  async clear() {
    for (const key of SECRET_KEYS) await deleteItemAsync(key);
  }
};

export const screenPrivacy: ScreenPrivacy = {
  hideFromAppSwitcher() {
    // On iOS, preventing capture can blank the views that export cards are captured from.
    if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(1);
    // A recreated activity needs FLAG_SECURE again, but the library ignores a repeated key.
    return preventScreenCaptureAsync(randomUUID());
  }
};
