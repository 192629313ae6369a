import type { ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { Services } from "@/services";

import { api } from "./api";
import { openDiary } from "./diarySlice";

type Thunk = (dispatch: Dispatch, getState: unknown, services: Services) => Promise<void>;
type Dispatch = ThunkDispatch<unknown, Services, UnknownAction>;

/** Drops cached queries and navigation state after the database has been replaced. */
export function reloadDiary(): Thunk {
  return async (dispatch) => {
    await dispatch(openDiary());
    dispatch(api.util.resetApiState());
  };
}
