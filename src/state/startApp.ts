import { millisecondsInMinute } from "date-fns/constants";

import type { Services } from "@/services";

import { api } from "./api";
import { setTime } from "./clockSlice";
import { openDiary } from "./diarySlice";
import { enterForeground } from "./events";
import type { AppDispatch } from "./store";

/** Opens the diary and connects the store to the device's events. Returns a stop function. */
export function startApp(
  { device, lock, storage }: Services,
  dispatch: AppDispatch
): () => void {
  let clockTimer: ReturnType<typeof setTimeout>;

  /** Repeats at each minute boundary, so that day counts advance at midnight. */
  function updateTime(): void {
    const now = device.clock.getNow();
    dispatch(setTime(now.toISOString()));
    clearTimeout(clockTimer);
    clockTimer = setTimeout(
      updateTime,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute)
    );
  }

  void dispatch(openDiary());
  void device.screenPrivacy.hideFromAppSwitcher();
  updateTime();

  const unsubscribe = device.lifecycle.subscribe((activity) => {
    lock.handleActivityChange(activity);
    if (activity !== "active") return;
    updateTime();
    dispatch(enterForeground());
    dispatch(api.util.invalidateTags(["Device"]));
  });

  return () => {
    clearTimeout(clockTimer);
    unsubscribe();
    // Android remounts the app when it recreates the activity.
    void storage.close();
  };
}
