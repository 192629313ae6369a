/** The subset of `localStorage` in which stand-ins persist their state across reloads. */
export type KeyValueStore = Pick<Storage, "getItem" | "setItem" | "removeItem">;
