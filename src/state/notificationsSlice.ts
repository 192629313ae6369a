import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReconcileResult } from "@/services/reminders/reconciler";

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState: { isBlocked: false },
  reducers: {
    setReconcileResult: (_state, { payload }: PayloadAction<ReconcileResult>) => payload
  }
});

export const { setReconcileResult } = notificationsSlice.actions;
