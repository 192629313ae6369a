import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction
} from "@reduxjs/toolkit";

import type { Services } from "@/services";

import { api } from "./api";
import { clockSlice } from "./clockSlice";
import { diarySlice } from "./diarySlice";
import { createMaintenanceMiddleware } from "./maintenance";
import { notificationsSlice } from "./notificationsSlice";

const reducer = combineSlices(api, clockSlice, diarySlice, notificationsSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false
      }).concat(api.middleware, createMaintenanceMiddleware(services)),
    // The default defers each query result to the next frame; local reads finish sooner.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: "tick" } })
  });
}
