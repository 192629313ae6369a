import type { Authenticator, Enrollment } from "@/device/security";
import { Emitter } from "@/services/emitter";

import type { Toggles } from "./toggles";

export interface PendingPrompt {
  message: string;
  answer(isAuthenticated: boolean): void;
}

/** Holds each prompt open until `pendingPrompt.answer` is called. */
export class ManualAuthenticator implements Authenticator {
  readonly changes = new Emitter();
  pendingPrompt: PendingPrompt | null = null;

  constructor(private readonly toggles: Toggles) {}

  async getEnrollment(): Promise<Enrollment> {
    if (this.toggles.isOn("noScreenLock")) return "none";
    return this.toggles.isOn("noBiometrics") ? "credential" : "biometric";
  }

  async authenticate(message: string): Promise<boolean> {
    const isAuthenticated = await new Promise<boolean>((answer) =>
      this.setPrompt({ message, answer })
    );
    this.setPrompt(null);
    return isAuthenticated;
  }

  private setPrompt(prompt: PendingPrompt | null): void {
    this.pendingPrompt = prompt;
    this.changes.emit();
  }
}
