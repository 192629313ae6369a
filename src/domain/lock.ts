import { millisecondsInMinute } from "date-fns/constants";

export interface LockSettings {
  lockOn: boolean;
  lockTimeoutMin: number;
}

export const DEFAULT_LOCK_SETTINGS: LockSettings = { lockOn: false, lockTimeoutMin: 1 };

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** Returns the strictest of `sources`. A null source failed to load, and counts as on. */
export function mergeLockSettings(sources: (LockSettings | null)[]): LockSettings {
  const timeouts = sources.flatMap((source) =>
    source?.lockOn ? [source.lockTimeoutMin] : []
  );
  return {
    lockOn: sources.some((source) => source === null || source.lockOn),
    lockTimeoutMin:
      timeouts.length > 0 ? Math.min(...timeouts) : DEFAULT_LOCK_SETTINGS.lockTimeoutMin
  };
}

/** Checks both clocks: the monotonic one stops in deep sleep, and the wall clock can be set. */
export function hasTimeoutElapsed(
  start: ClockReading,
  end: ClockReading,
  timeoutMin: number
): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const elapsedMs = Math.max(wallElapsedMs, end.monotonicMs - start.monotonicMs);
  return wallElapsedMs < 0 || elapsedMs >= timeoutMin * millisecondsInMinute;
}
