import { useCallback, useEffect, useRef, useState } from "react";

import {
  CancellationError,
  ProgressTracker,
  type ProgressState
} from "@/services/progressTracker";
import { getUserMessage } from "@/state/endpoints";
import { useDevice } from "@/state/hooks";

export interface LongTask {
  /** Null while idle. */
  progress: ProgressState | null;
  errorMessage: string | null;
  /** Ignored while another run is in progress. `failureMessage` covers errors without a user message. */
  run(
    failureMessage: string,
    operation: (tracker: ProgressTracker) => Promise<void>
  ): Promise<void>;
  cancel(): void;
}

/** Runs a cancellable operation with the screen kept awake. Unmounting cancels it. */
export function useLongTask(): LongTask {
  const { lifecycle } = useDevice();
  const [progress, setProgress] = useState<ProgressState | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const trackerRef = useRef<ProgressTracker | null>(null);
  const cancel = useCallback(() => trackerRef.current?.cancel(), []);

  useEffect(() => cancel, [cancel]);

  const run: LongTask["run"] = async (failureMessage, operation) => {
    if (trackerRef.current) return;
    trackerRef.current = new ProgressTracker(setProgress);
    setErrorMessage(null);
    setProgress({ label: "Starting", fraction: 0 });
    lifecycle.setKeepAwake(true);
    try {
      await operation(trackerRef.current);
    } catch (error) {
      if (!(error instanceof CancellationError))
        setErrorMessage(getUserMessage(error) ?? failureMessage);
    } finally {
      trackerRef.current = null;
      lifecycle.setKeepAwake(false);
      setProgress(null);
    }
  };

  return { progress, errorMessage, run, cancel };
}
