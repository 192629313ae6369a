import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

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
