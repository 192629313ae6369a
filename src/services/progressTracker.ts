const YIELD_INTERVAL_MS = 50;

export interface ProgressState {
  label: string;
  fraction: number;
}

export class CancellationError extends Error {}

/** Lets a long operation report progress, yield to the UI and be cancelled. */
export class ProgressTracker {
  private isCancelled = false;
  private lastYieldMs = -Infinity;

  constructor(private readonly onProgress?: (state: ProgressState) => void) {}

  cancel(): void {
    this.isCancelled = true;
  }

  /** Call between chunks of work. Rejects with `CancellationError` after `cancel`. */
  async report(label: string, fraction: number): Promise<void> {
    // A React Native timer takes a frame, so yielding after every chunk would dominate.
    if (performance.now() - this.lastYieldMs >= YIELD_INTERVAL_MS) {
      this.onProgress?.({ label, fraction });
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.lastYieldMs = performance.now();
    }
    if (this.isCancelled) throw new CancellationError(`Cancelled during "${label}"`);
  }
}
