import type { Services } from ".";
import { STAGING_DIRECTORY, VAULT_DIRECTORY } from "./vault/paths";

/** The database goes first: an interruption can then leave files, but no row without its file. */
export function deleteAllData({ device, storage, vault }: Services): Promise<void> {
  const { cache, files, notifier, secrets } = device;
  return vault.runExclusive(async () => {
    await storage.close();
    await device.database.deleteAll();
    await files.deleteDirectory(VAULT_DIRECTORY);
    await files.deleteDirectory(STAGING_DIRECTORY);
    await cache.clear();
    for (const id of await notifier.listPendingIds()) await notifier.cancel(id);
    await secrets.clear();
  });
}
