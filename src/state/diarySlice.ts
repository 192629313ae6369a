import { createAsyncThunk, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import type { Services } from "@/services";
import { NewerSchemaError } from "@/storage/migrate";

export type DiaryFailure = "unreadable" | "newerVersion";

interface DiaryState {
  status: "opening" | "ready" | DiaryFailure;
  settings: Settings;
}

const initialState: DiaryState = { status: "opening", settings: DEFAULT_SETTINGS };

export const openDiary = createAsyncThunk<DiaryState, void, { extra: Services }>(
  "diary/open",
  async (_argument, { extra: { storage } }) => {
    try {
      await storage.open();
      return {
        status: "ready",
        settings: await storage.read(({ settings }) => settings.get())
      };
    } catch (error) {
      return {
        ...initialState,
        status: error instanceof NewerSchemaError ? "newerVersion" : "unreadable"
      };
    }
  }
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
    builder.addCase(openDiary.fulfilled, (_state, { payload }) => payload)
});

export const { mergeSettings } = diarySlice.actions;
