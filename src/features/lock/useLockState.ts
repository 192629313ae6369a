import { useSyncExternalStore } from "react";

import type { LockState } from "@/services/lock/appLock";
import { useServices } from "@/state/hooks";

export function useLockState(): LockState {
  const { lock } = useServices();
  return useSyncExternalStore(lock.changes.subscribe, lock.getState);
}
