import type { Bytes } from "@/domain/bytes";

export interface Clock {
  getNow(): Date;
  /** Unaffected by changes to the system time. */
  getMonotonicMs(): number;
}

export type AppActivity = "active" | "inactive" | "background";

export interface Lifecycle {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (activity: AppActivity) => void): () => void;
  hideSplashScreen(): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): void;
}

export interface Random {
  createId(): string;
  createBytes(length: number): Bytes;
}
