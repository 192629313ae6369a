import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit";
import { millisecondsInMinute } from "date-fns/constants";

import type { Device } from "@/device";
import { toLocalDate, type Instant } from "@/domain/calendar";

export const clockSlice = createSlice({
  name: "clock",
  initialState: { now: "", today: "" },
  reducers: {
    setTime: (_state, { payload }: PayloadAction<Instant>) => ({
      now: payload,
      today: toLocalDate(payload)
    })
  }
});

export const { setTime } = clockSlice.actions;

/** Updates the time at each minute boundary and on foreground. Returns a stop function. */
export function startClock({ clock, lifecycle }: Device, dispatch: Dispatch): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function updateTime(): void {
    const now = clock.getNow();
    dispatch(setTime(now.toISOString()));
    clearTimeout(timer);
    timer = setTimeout(
      updateTime,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute)
    );
  }

  updateTime();
  const unsubscribe = lifecycle.subscribe((activity) => {
    if (activity === "active") updateTime();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
