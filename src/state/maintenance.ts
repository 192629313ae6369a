import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type UnknownAction
} from "@reduxjs/toolkit";

import type { Services } from "@/services";
import { deleteTemporaryFiles } from "@/services/vault/temporaryFiles";

import { api } from "./api";
import { mergeSettings, openDiary } from "./diarySlice";
import { commitChange, enterForeground } from "./events";
import { setReconcileResult } from "./notificationsSlice";

/** Lets the screen that an action refreshes finish its reads and render first. */
const MAINTENANCE_DELAY_MS = 300;

function isDiaryOpened(action: UnknownAction): action is UnknownAction {
  return openDiary.fulfilled.match(action) && action.payload.status === "ready";
}

/** Brings the device in line with the database after each change. No endpoint waits for it. */
export function createMaintenanceMiddleware(services: Services): Middleware {
  // Every task is idempotent and runs again at its next trigger, so errors are dropped.
  const { middleware, startListening } = createListenerMiddleware({
    onError: () => undefined
  });

  startListening({
    matcher: isDiaryOpened,
    async effect(_action, { delay, dispatch, unsubscribe }) {
      unsubscribe();
      await delay(MAINTENANCE_DELAY_MS);
      await deleteTemporaryFiles(services);
      dispatch(api.util.invalidateTags(["Photo"]));
    }
  });

  startListening({
    matcher: isAnyOf(isDiaryOpened, commitChange, mergeSettings, enterForeground),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(MAINTENANCE_DELAY_MS);
      await Promise.all([
        services.reconciler
          .reconcile()
          .then((result) => dispatch(setReconcileResult(result))),
        services.vault.purgeDeletedPhotos()
      ]);
    }
  });

  startListening({
    actionCreator: commitChange,
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(MAINTENANCE_DELAY_MS);
      const { storage, device } = services;
      const { firstUnsavedChangeAt } = await storage.read(({ settings }) =>
        settings.get()
      );
      if (firstUnsavedChangeAt !== null) return;
      await storage.write(({ settings }) =>
        settings.update({ firstUnsavedChangeAt: device.clock.getNow().toISOString() })
      );
      dispatch(api.util.invalidateTags(["Settings"]));
    }
  });

  return middleware;
}
