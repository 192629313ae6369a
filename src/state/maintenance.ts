import {
  createAction,
  createListenerMiddleware,
  isAnyOf,
  isFulfilled,
  type Middleware,
  type UnknownAction
} from "@reduxjs/toolkit";

import type { Services } from "@/services";
import { sweepTemporaryFiles } from "@/services/vault/importPhotos";

import { api } from "./api";
import { openDiary } from "./diarySlice";
import { setReconcileResult } from "./notificationsSlice";

/** Lets the screen that an action refreshes finish its reads and render first. */
const MAINTENANCE_DELAY_MS = 300;

export const enterForeground = createAction("app/enterForeground");

function isCompletedMutation(action: UnknownAction): action is UnknownAction {
  return (
    isFulfilled(action) &&
    (action.meta.arg as { type?: string } | undefined)?.type === "mutation"
  );
}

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
      await sweepTemporaryFiles(services);
      dispatch(api.util.invalidateTags(["Photo"]));
    }
  });

  startListening({
    matcher: isAnyOf(isDiaryOpened, isCompletedMutation, enterForeground),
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

  return middleware;
}
