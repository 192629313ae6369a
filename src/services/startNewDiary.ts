import type { Device } from "@/device";
import {
  NO_OWNER,
  type FileDigest,
  type PhotoFiles,
  type PhotoVariant
} from "@/domain/photo";

import type { Services } from ".";
import { parsePhotoId } from "./backup/archive";
import { calculateDigest } from "./digest";
import type { ProgressTracker } from "./progressTracker";
import { getPhotoPath, VAULT_DIRECTORY } from "./vault/paths";

async function readVaultPhotos(
  { files }: Device,
  tracker: ProgressTracker
): Promise<PhotoFiles[]> {
  const photoIds = new Set(
    (await files.listFiles(VAULT_DIRECTORY)).flatMap(
      (name) => parsePhotoId(`${VAULT_DIRECTORY}/${name}`) ?? []
    )
  );
  const readDigest = async (id: string, variant: PhotoVariant): Promise<FileDigest> =>
    calculateDigest(
      (await files.readFile(getPhotoPath(id, variant))) ?? new Uint8Array()
    );

  const photos: PhotoFiles[] = [];
  for (const id of photoIds) {
    await tracker.report("Finding photos", photos.length / photoIds.size);
    photos.push({
      id,
      full: await readDigest(id, "full"),
      thumbnail: await readDigest(id, "thumbnail")
    });
  }
  return photos;
}

/** Quarantines a database that cannot be opened, and starts one that holds the vault's photos. */
export async function startNewDiary(
  { device, storage }: Services,
  tracker: ProgressTracker
): Promise<void> {
  const vaultPhotos = await readVaultPhotos(device, tracker);
  const at = device.clock.getNow().toISOString();
  await device.database.quarantine();
  await storage.open();
  await storage.write(async ({ photos }) => {
    for (const photo of vaultPhotos) await photos.save({ ...photo, ...NO_OWNER, at });
  });
}
