import { listReminders } from "@/services/reminders/sources";
import { api } from "@/state/api";
import { defineRead } from "@/state/endpoints";

export const { useListRemindersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // "Device" reruns it on foreground, when the time zone may have changed.
    listReminders: build.query(
      defineRead(
        [
          "Task",
          "Soil",
          "Stash",
          "Settings",
          "Jar",
          "Pollination",
          "Strain",
          "Project",
          "Plant",
          "Entry",
          "Device"
        ],
        listReminders
      )
    )
  })
});
