import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync
} from "expo-location";

import { locator } from "@/device/expo/location";

jest.mock("expo-location", () => ({
  Accuracy: { Lowest: 1 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true }))
}));

test("reads a coarse position and keeps only the rounded latitude", async () => {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5163, longitude: 13.4 }
  });
  expect(await locator.readLatitude()).toEqual({ status: "read", latitude: 52.5 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 1 });
});

test("reports a denied permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await locator.readLatitude()).toEqual({ status: "denied" });
});

test("reports a provider error as unavailable", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  expect(await locator.readLatitude()).toEqual({ status: "unavailable" });
});

test("times out after 10 seconds", async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = locator.readLatitude();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: "unavailable" });
});
