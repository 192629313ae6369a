import { createAsyncThunk, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import type { Services } from "@/services";
import { loadDiary, type OpenResult } from "@/services/startup";

interface DiaryState {
  status: "opening" | OpenResult["status"];
  settings: Settings;
  /** Increases when a restore or a deletion replaces the diary, which resets the navigator. */
  reopenCount: number;
}

const initialState: DiaryState = {
  status: "opening",
  settings: DEFAULT_SETTINGS,
  reopenCount: 0
};

export const openDiary = createAsyncThunk<OpenResult, void, { extra: Services }>(
  "diary/open",
  (_argument, { extra }) => loadDiary(extra)
);

/** Holds the settings outside RTK Query, so that every screen reads them synchronously. */
export const diarySlice = createSlice({
  name: "diary",
  initialState,
  reducers: {
    mergeSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    }
  },
  extraReducers: (builder) =>
    builder.addCase(openDiary.fulfilled, ({ status, reopenCount }, { payload }) => ({
      ...payload,
      reopenCount: status === "opening" ? 0 : reopenCount + 1
    }))
});

export const { mergeSettings } = diarySlice.actions;
