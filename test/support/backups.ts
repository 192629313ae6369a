import { NO_OWNER, PHOTO_VARIANTS } from "@/domain/photo";
import { createBackup } from "@/services/backup/createBackup";
import { openBackup } from "@/services/backup/openBackup";
import { restoreBackup } from "@/services/backup/restoreBackup";
import { calculateDigest } from "@/services/digest";
import { ProgressTracker } from "@/services/progressTracker";
import { getPhotoPath } from "@/services/vault/paths";

import { BACKUP_PASSWORD, hashBytes } from "./crypto";

/** Adds a photo whose files both hold `bytes`, bypassing the JPEG filter. */
export async function addRawPhoto({ device, storage }, id, bytes) {
  const digest = calculateDigest(bytes);
  for (const variant of PHOTO_VARIANTS)
    await device.files.writeFile(getPhotoPath(id, variant), bytes);
  await storage.write(({ photos }) =>
    photos.save({
      ...NO_OWNER,
      id,
      at: "2027-01-01T00:00:00.000Z",
      full: digest,
      thumbnail: digest
    })
  );
}

export async function createBackupBytes(services, password = BACKUP_PASSWORD) {
  const { file } = await createBackup(services, password, new ProgressTracker());
  return Buffer.from(await services.device.cache.readFile(file.uri));
}

export async function restoreBytes(services, bytes, password = BACKUP_PASSWORD) {
  await services.device.cache.writeFile("picked", bytes);
  const backup = await openBackup(
    services.device,
    "picked",
    password,
    new ProgressTracker()
  );
  await restoreBackup(services, backup, new ProgressTracker());
  return backup;
}

export function dumpDiary({ database, files }) {
  return {
    records: database.dumpRecords(),
    files: Object.fromEntries(
      [...files.contents].map(([path, bytes]) => [path, hashBytes(bytes)])
    )
  };
}
