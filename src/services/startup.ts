import type { Device } from "@/device";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { NewerSchemaError } from "@/storage/migrate";

import type { Services } from ".";
import { VAULT_DIRECTORY } from "./vault/paths";

export type DiaryFailure = "unreadable" | "newerVersion" | "missing";

export interface OpenResult {
  status: "ready" | DiaryFailure;
  settings: Settings;
}

class MissingDatabaseError extends Error {}

async function prepareFirstRun({ files, secrets }: Device): Promise<void> {
  const { length: fileCount } = await files.listFiles(VAULT_DIRECTORY);
  if (fileCount > 0)
    throw new MissingDatabaseError(`Found ${fileCount} vault files but no database`);
  // iOS keeps keychain items after an uninstall. If clearing fails, their lock stays on.
  await secrets.clear().catch(() => undefined);
}

function classifyFailure(error: unknown): DiaryFailure {
  if (error instanceof MissingDatabaseError) return "missing";
  return error instanceof NewerSchemaError ? "newerVersion" : "unreadable";
}

export async function loadDiary({
  device,
  storage,
  lock
}: Services): Promise<OpenResult> {
  try {
    // Queued together, so that the lock settings are read before any screen's records.
    const [, settings] = await Promise.all([
      storage.open(() => prepareFirstRun(device)),
      storage.read((repositories) => repositories.settings.get())
    ]);
    await lock.loadSettings(settings);
    return { status: "ready", settings };
  } catch (error) {
    // The header may have opened although the tables are unreadable.
    await storage.close();
    await lock.loadSettings(null);
    return { status: classifyFailure(error), settings: DEFAULT_SETTINGS };
  }
}
