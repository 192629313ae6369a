/** The strongest way of unlocking that is set up on the phone. */
export type Enrollment = "biometric" | "credential" | "none";

export interface Authenticator {
  getEnrollment(): Promise<Enrollment>;
  /** Shows the system prompt, which falls back to the device credential by itself. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export const SECRET_KEYS = [
  "lockSettings",
  "hasRequestedNotifications",
  "backupPasswordCheck"
] as const;
export type SecretKey = (typeof SECRET_KEYS)[number];

export interface SecretStore {
  readSecret(key: SecretKey): Promise<string | null>;
  writeSecret(key: SecretKey, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ScreenPrivacy {
  hideFromAppSwitcher(): Promise<void>;
}
