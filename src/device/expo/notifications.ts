import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse
} from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderTarget } from "@/domain/reminders/reminder";

import type { Notifier } from "../notifications";

const CHANNEL_ID = "reminders";

export const notifier: Notifier = {
  async isPermitted() {
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === "android")
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: "Reminders",
        importance: AndroidImportance.DEFAULT
      });
    return (await getPermissionsAsync()).granted;
  },

  requestPermission: async () => (await requestPermissionsAsync()).granted,

  listPendingIds: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  schedule: ({ at, body, target }) =>
    scheduleNotificationAsync({
      content: { title: "Cloche", body, sound: true, data: { target } },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID
      }
    }),

  cancel: (id) => cancelScheduledNotificationAsync(id),

  subscribeToTaps(listener) {
    function handleResponse({ notification }: NotificationResponse): void {
      clearLastNotificationResponse();
      listener(
        (notification.request.content.data?.target as ReminderTarget | undefined) ?? null
      );
    }

    // Without a handler, a notification that fires in the foreground is not shown.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false
      })
    });

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }
};
