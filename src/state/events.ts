import { createAction } from "@reduxjs/toolkit";

export const enterForeground = createAction("app/enterForeground");

/** Dispatched after each successful change to the records. */
export const commitChange = createAction("diary/commitChange");
