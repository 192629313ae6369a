import type { Device } from "@/device";
import type { AppActivity } from "@/device/system";
import {
  DEFAULT_LOCK_SETTINGS,
  hasTimeoutElapsed,
  mergeLockSettings,
  type ClockReading,
  type LockSettings
} from "@/domain/lock";
import type { DiaryStorage } from "@/storage/diaryStorage";

import { Emitter } from "../emitter";
import { readSecretLockSettings, writeLockSettings } from "./lockSettingsStore";

export interface LockState extends LockSettings {
  isLocked: boolean;
  /** False until the first unlock of this launch. */
  hasUnlocked: boolean;
  /** The lock is on, but the phone has no screen lock to authenticate with. */
  isUnprotected: boolean;
  activity: AppActivity;
}

export class AppLock {
  readonly changes = new Emitter();
  private state: LockState = {
    ...DEFAULT_LOCK_SETTINGS,
    isLocked: true,
    hasUnlocked: false,
    isUnprotected: false,
    activity: "active"
  };
  private backgroundedAt: ClockReading | null = null;
  private isPrompting = false;

  constructor(
    private readonly device: Device,
    private readonly storage: DiaryStorage
  ) {}

  getState = (): LockState => this.state;

  /** `databaseSettings` is null when the database failed to open. */
  async loadSettings(databaseSettings: LockSettings | null): Promise<void> {
    this.setState(
      mergeLockSettings([
        databaseSettings,
        await readSecretLockSettings(this.device.secrets)
      ])
    );
    if (!this.state.lockOn) this.setState({ isLocked: false, hasUnlocked: true });
    else if (!this.state.hasUnlocked) void this.unlock();
  }

  /** The settings that the user chose. Unlike the state, an unreadable database does not turn them on. */
  async getStoredSettings(): Promise<LockSettings> {
    const { lockOn, lockTimeoutMin } = this.state;
    return this.storage.isOpen()
      ? { lockOn, lockTimeoutMin }
      : mergeLockSettings([await readSecretLockSettings(this.device.secrets)]);
  }

  async unlock(): Promise<void> {
    if (await this.authenticate("Unlock Cloche"))
      this.setState({ isLocked: false, hasUnlocked: true });
  }

  /** Does nothing unless the user authenticates. */
  async changeSettings(changes: Partial<LockSettings>): Promise<void> {
    if (!(await this.authenticate("Change the app lock"))) return;
    const { lockOn, lockTimeoutMin } = { ...this.state, ...changes };
    await writeLockSettings(this.storage, this.device.secrets, {
      lockOn,
      lockTimeoutMin
    });
    this.setState({ lockOn, lockTimeoutMin });
  }

  handleActivityChange = (activity: AppActivity): void => {
    if (activity !== "active") {
      if (activity === "background" && !this.isPrompting)
        this.backgroundedAt ??= this.readClocks();
      this.setState({ activity });
      return;
    }

    const { lockOn, lockTimeoutMin, isLocked } = this.state;
    const hasTimedOut =
      lockOn &&
      this.backgroundedAt !== null &&
      hasTimeoutElapsed(this.backgroundedAt, this.readClocks(), lockTimeoutMin);
    this.backgroundedAt = null;
    // One update, so that no frame has the cover removed and the lock not yet shown.
    this.setState({ activity, isLocked: isLocked || hasTimedOut });
    if (hasTimedOut) void this.unlock();
  };

  private async authenticate(promptMessage: string): Promise<boolean> {
    if (this.isPrompting) return false;
    this.isPrompting = true;
    try {
      // Removing the screen lock required the credential, and without one every prompt fails.
      const isUnprotected = (await this.device.authenticator.getEnrollment()) === "none";
      this.setState({ isUnprotected });
      return (
        isUnprotected || (await this.device.authenticator.authenticate(promptMessage))
      );
    } catch {
      return false;
    } finally {
      this.isPrompting = false;
      // The user left during the prompt: the timeout starts when the prompt ends.
      if (this.state.activity === "background") this.backgroundedAt ??= this.readClocks();
    }
  }

  private readClocks(): ClockReading {
    const { clock } = this.device;
    return { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  private setState(changes: Partial<LockState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }
}
