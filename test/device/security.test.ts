import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync
} from "expo-local-authentication";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync
} from "expo-screen-capture";
import { deleteItemAsync, setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";

import { authenticator, screenPrivacy, secrets } from "@/device/expo/security";
import { SECRET_KEYS } from "@/device/security";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: async () => true,
  isEnrolledAsync: jest.fn()
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn()
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  deleteItemAsync: jest.fn(),
  setItemAsync: jest.fn()
}));

test.each([
  [0, false, "none"],
  [1, false, "credential"],
  [3, true, "biometric"]
])("security level %d with biometrics %s is %s", async (level, isEnrolled, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  expect(await authenticator.getEnrollment()).toBe(expected);
});

test("the prompt allows the device credential and reports a cancellation as false", async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });
  expect(await authenticator.authenticate("Unlock")).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock",
    disableDeviceFallback: false
  });
});

test("secrets do not migrate to another device", async () => {
  await secrets.writeSecret("lockSettings", "{}");
  expect(setItemAsync).toHaveBeenCalledWith("lockSettings", "{}", {
    keychainAccessible: "thisDeviceOnly"
  });
});

test("clearing deletes every secret", async () => {
  await secrets.clear();
  expect(deleteItemAsync.mock.calls.flat()).toEqual(SECRET_KEYS);
});

test.each([
  ["ios", enableAppSwitcherProtectionAsync, preventScreenCaptureAsync],
  ["android", preventScreenCaptureAsync, enableAppSwitcherProtectionAsync]
])(
  "%s uses only its own app switcher protection",
  async (platform, expectedCall, otherCall) => {
    jest.replaceProperty(Platform, "OS", platform);
    await screenPrivacy.hideFromAppSwitcher();
    expect(expectedCall).toHaveBeenCalled();
    expect(otherCall).not.toHaveBeenCalled();
  }
);

test("each Android activity prevents capture under a new key", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await screenPrivacy.hideFromAppSwitcher();
  await screenPrivacy.hideFromAppSwitcher();
  const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});
