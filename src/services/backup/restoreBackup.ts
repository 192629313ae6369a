import type { Services } from "..";
import type { ProgressTracker } from "../progressTracker";
import { STAGING_DIRECTORY } from "../vault/paths";
import type { OpenedBackup } from "./openBackup";
import { readZipEntry } from "./zipReader";

const TEMPORARY_PATH = `${STAGING_DIRECTORY}/restoring.tmp`;

/** Writes this phone's state into the snapshot, so that it commits together with the records. */
async function prepareSnapshot(
  { device, storage, lock }: Services,
  { database, manifest }: OpenedBackup
): Promise<void> {
  const { settings, photos } = database.repositories;
  await settings.update({
    ...(await lock.getStoredSettings()),
    lastTab: "Grows",
    lastBackupAt: manifest.createdAt,
    firstUnsavedChangeAt: null,
    restoreId: device.random.createId()
  });
  if (!storage.isOpen()) return;

  // The purge after the commit skips the ids that the restored diary references.
  const oldPhotoIds = await storage.read(async (live) => [
    ...(await live.photos.listFiles()).map(({ id }) => id),
    ...(await live.photos.listPendingDeletions()).map(({ photoId }) => photoId)
  ]);
  await photos.addPendingDeletions(oldPhotoIds);
}

/** Adds the backup's photos to the vault, replaces the database, then deletes the old photos. */
export async function restoreBackup(
  services: Services,
  backup: OpenedBackup,
  tracker: ProgressTracker
): Promise<void> {
  const { device, storage, vault } = services;

  async function replaceDiary(): Promise<void> {
    for (const [index, { path, entry }] of backup.newFiles.entries()) {
      await tracker.report("Restoring photos", index / backup.newFiles.length);
      await device.files.writeFile(
        TEMPORARY_PATH,
        await readZipEntry(backup.reader, entry)
      );
      await device.files.moveFile(TEMPORARY_PATH, path);
    }
    await prepareSnapshot(services, backup);
    await tracker.report("Restoring records", 1);
    await storage.replaceWith(backup.database);
  }

  // A database with damaged tables is replaced like one that does not open.
  if (storage.isOpen() && (await storage.isCorrupt())) await storage.close();

  // Without a database, files added by a failed attempt stay, and a retry reuses them.
  return storage.isOpen()
    ? vault.addFiles(
        backup.newFiles.map(({ photoId }) => photoId),
        replaceDiary
      )
    : replaceDiary();
}
