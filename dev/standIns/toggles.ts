import type { KeyValueStore } from "./keyValueStore";

export const TOGGLE_LABELS = {
  noBiometrics: "No biometrics enrolled",
  noScreenLock: "No screen lock",
  secretStoreFails: "Secure storage throws",
  cameraDenied: "Camera denied",
  notificationsDenied: "Notifications denied"
};

export type ToggleName = keyof typeof TOGGLE_LABELS;

/** Persistent switches that simulate the phone's settings and faults. */
export class Toggles {
  constructor(private readonly store: KeyValueStore) {}

  isOn(name: ToggleName): boolean {
    return this.store.getItem(name) === "true";
  }

  set(name: ToggleName, isOn: boolean): void {
    this.store.setItem(name, String(isOn));
  }
}
