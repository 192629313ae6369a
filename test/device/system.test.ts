import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide } from "expo-splash-screen";
import { AppState, Linking } from "react-native";

import { clock, lifecycle, random } from "@/device/expo/system";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => bytes.fill(7),
  randomUUID: () => "uuid"
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn()
}));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

afterEach(() => jest.useRealTimers());

test("a change of the system time moves only the wall clock", () => {
  jest.useFakeTimers();
  const startMs = clock.getMonotonicMs();
  const systemTime = new Date("2020-01-01T00:00:00.000Z");
  jest.setSystemTime(systemTime);
  expect(clock.getNow()).toEqual(systemTime);
  expect(clock.getMonotonicMs()).toBe(startMs);
});

test("ids and bytes come from expo-crypto", () => {
  expect(random.createId()).toBe("uuid");
  expect([...random.createBytes(3)]).toEqual([7, 7, 7]);
});

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"]
])("app state %s is reported as %s", (state, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test("unsubscribing removes the app state listener", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});

test.each([
  [true, activateKeepAwakeAsync, deactivateKeepAwake],
  [false, deactivateKeepAwake, activateKeepAwakeAsync]
])(
  "setKeepAwake(%s) makes only the matching call",
  (isEnabled, expectedCall, otherCall) => {
    lifecycle.setKeepAwake(isEnabled);
    expect(expectedCall).toHaveBeenCalled();
    expect(otherCall).not.toHaveBeenCalled();
  }
);

test("hides the splash screen", () => {
  lifecycle.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

test("opens the app's system settings", () => {
  lifecycle.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
