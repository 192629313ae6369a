import type { SecretStore } from "@/device/security";
import { DEFAULT_LOCK_SETTINGS, type LockSettings } from "@/domain/lock";
import type { DiaryStorage } from "@/storage/diaryStorage";

/** Returns null when the secret store fails or holds an invalid value. */
export async function readSecretLockSettings(
  secrets: SecretStore
): Promise<LockSettings | null> {
  try {
    const json = await secrets.readSecret("lockSettings");
    if (json === null) return DEFAULT_LOCK_SETTINGS;
    const { lockOn, lockTimeoutMin }: Record<string, unknown> = JSON.parse(json);
    return typeof lockOn === "boolean" && typeof lockTimeoutMin === "number"
      ? { lockOn, lockTimeoutMin }
      : null;
  } catch {
    return null;
  }
}

/** Writes both copies. A failure of the secret store rolls back the database's copy. */
export function writeLockSettings(
  storage: DiaryStorage,
  secrets: SecretStore,
  lockSettings: LockSettings
): Promise<void> {
  return storage.write(async ({ settings }) => {
    await settings.update(lockSettings);
    await secrets.writeSecret("lockSettings", JSON.stringify(lockSettings));
  });
}
