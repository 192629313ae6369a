import type { Clock } from "@/device/system";

import type { KeyValueStore } from "./keyValueStore";

const OFFSET_KEY = "clockOffsetMs";

/** Runs at real speed, at an adjustable offset from the real time. */
export class AdjustableClock implements Clock {
  constructor(private readonly store: KeyValueStore) {}

  getNow(): Date {
    return new Date(Date.now() + Number(this.store.getItem(OFFSET_KEY)));
  }

  getMonotonicMs(): number {
    return performance.now();
  }

  setTime(time: Date): void {
    this.store.setItem(OFFSET_KEY, String(time.getTime() - Date.now()));
  }
}
