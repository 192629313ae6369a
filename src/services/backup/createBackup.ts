import type { Device } from "@/device";
import type { OutgoingFile } from "@/device/documents";
import type { FileStore } from "@/device/files";
import { toLocalDate } from "@/domain/calendar";
import { sumBy } from "@/domain/collections";
import { PHOTO_VARIANTS, type FileDigest } from "@/domain/photo";
import type { Snapshot } from "@/storage/snapshot";

import type { Services } from "..";
import { writeCacheFile } from "../cacheFiles";
import { calculateDigest } from "../digest";
import type { ProgressTracker } from "../progressTracker";
import { getPhotoPath } from "../vault/paths";
import { DATABASE_ENTRY, MANIFEST_ENTRY, type Manifest } from "./archive";
import { DecryptingReader } from "./decryptingReader";
import { EncryptingWriter } from "./encryptingWriter";
import { assertFreeSpace } from "./freeSpace";
import { createHeader, deriveBackupKey, FRAME_LENGTH } from "./header";
import { ZipWriter } from "./zipWriter";

export interface Backup {
  file: OutgoingFile;
  manifest: Manifest;
  missingPhotoCount: number;
}

async function writeArchive(
  output: EncryptingWriter,
  files: FileStore,
  { bytes, photos }: Snapshot,
  manifest: Manifest,
  tracker: ProgressTracker
): Promise<number> {
  const zip = new ZipWriter(output);
  const missingIds = new Set<string>();
  await zip.addEntry(MANIFEST_ENTRY, new TextEncoder().encode(JSON.stringify(manifest)));
  await zip.addEntry(DATABASE_ENTRY, bytes, await calculateLargeDigest(bytes, tracker));

  for (const [index, photo] of photos.entries()) {
    await tracker.report("Encrypting photos", index / photos.length);
    for (const variant of PHOTO_VARIANTS) {
      const path = getPhotoPath(photo.id, variant);
      const photoBytes = await files.readFile(path);
      if (photoBytes)
        await zip.addEntry(
          path,
          photoBytes,
          photoBytes.length === photo[variant].size ? photo[variant] : undefined
        );
      else missingIds.add(photo.id);
    }
  }

  await zip.finish();
  await output.finish();
  return missingIds.size;
}

/** Without a JIT, the CRC of a large database would block the UI for seconds. */
async function calculateLargeDigest(
  bytes: Uint8Array,
  tracker: ProgressTracker
): Promise<FileDigest> {
  let digest: FileDigest = { size: 0, crc: 0 };
  while (digest.size < bytes.length) {
    await tracker.report("Encrypting records", digest.size / bytes.length);
    digest = calculateDigest(
      bytes.subarray(digest.size, digest.size + FRAME_LENGTH),
      digest
    );
  }
  return digest;
}

export async function verifyBackup(
  device: Device,
  uri: string,
  password: string,
  tracker: ProgressTracker
): Promise<void> {
  const reader = await DecryptingReader.openVerified(device, uri, password, tracker);
  reader.close();
}

/** Writes an encrypted backup to the cache and reads it back. Photo deletions wait until it ends. */
export function createBackup(
  { device, storage, vault }: Services,
  password: string,
  tracker: ProgressTracker
): Promise<Backup> {
  const { cache, cipher, clock, files, random } = device;

  return vault.runExclusive(async () => {
    const snapshot = await storage.takeSnapshot();
    const manifest = {
      schemaVersion: snapshot.schemaVersion,
      createdAt: clock.getNow().toISOString(),
      counts: snapshot.counts
    };
    await assertFreeSpace(
      files,
      snapshot.bytes.length +
        sumBy(snapshot.photos, ({ full, thumbnail }) => full.size + thumbnail.size)
    );

    const name = `backup-${toLocalDate(manifest.createdAt)}-${random.createId().slice(0, 4)}.cloche`;
    const backupKey = await deriveBackupKey(cipher, createHeader(random), password);
    const { uri, result: missingPhotoCount } = await writeCacheFile(
      cache,
      name,
      (output) =>
        writeArchive(
          new EncryptingWriter(output, cipher, backupKey),
          files,
          snapshot,
          manifest,
          tracker
        )
    );
    try {
      await verifyBackup(device, uri, password, tracker);
    } catch (error) {
      await cache.deleteFile(uri);
      throw error;
    }
    return {
      file: { uri, name, mimeType: "application/octet-stream" },
      manifest,
      missingPhotoCount
    };
  });
}
