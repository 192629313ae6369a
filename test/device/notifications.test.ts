import {
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync
} from "expo-notifications";
import { Platform } from "react-native";

import { notifier } from "@/device/expo/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

const target = { kind: "task", id: "task" };

test("checking the permission on Android creates a neutrally named channel", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  expect(await notifier.isPermitted()).toBe(false);
  expect(setNotificationChannelAsync).toHaveBeenCalledWith("reminders", {
    name: "Reminders",
    importance: 5
  });
});

test("a notification is scheduled with a date trigger on that channel", async () => {
  const at = "2027-01-10T09:00:00.000Z";
  await notifier.schedule({ at, body: "1 thing is due", target });
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Cloche", body: "1 thing is due", sound: true, data: { target } },
    trigger: { type: "date", date: new Date(at), channelId: "reminders" }
  });
});

test("the tap that launched the app is reported and cleared", () => {
  getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { target } } } }
  });
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith(target);
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});
