import { strFromU8 } from "fflate";

import type { Device } from "@/device";
import type { DatabaseDriver } from "@/device/database";
import type { ByteReader, FileStore } from "@/device/files";
import type { Bytes } from "@/domain/bytes";
import { sumBy } from "@/domain/collections";
import { PHOTO_VARIANTS, type PhotoFiles } from "@/domain/photo";
import { MIGRATIONS } from "@/storage/migrations";
import { openSnapshot, type OpenDatabase } from "@/storage/snapshot";

import type { ProgressTracker } from "../progressTracker";
import { getPhotoPath } from "../vault/paths";
import {
  DATABASE_ENTRY,
  MANIFEST_ENTRY,
  manifestSchema,
  parsePhotoId,
  type Manifest
} from "./archive";
import { DecryptingReader } from "./decryptingReader";
import { DamagedBackupError, NewerBackupError } from "./errors";
import { assertFreeSpace } from "./freeSpace";
import { listZipEntries, readZipEntry, type ZipEntry } from "./zipReader";

/** An authenticated backup whose database has been checked and migrated in memory. */
export interface OpenedBackup {
  manifest: Manifest;
  database: OpenDatabase;
  reader: ByteReader;
  /** The photo files that the vault does not already hold. */
  newFiles: { photoId: string; path: string; entry: ZipEntry }[];
  missingPhotoCount: number;
}

async function readRecords(
  driver: DatabaseDriver,
  reader: ByteReader
): Promise<
  Pick<OpenedBackup, "manifest" | "database"> & { entries: Map<string, ZipEntry> }
> {
  try {
    const entries = await listZipEntries(reader);
    const readEntry = (name: string): Promise<Bytes> => {
      const entry = entries.get(name);
      if (!entry) throw new DamagedBackupError();
      return readZipEntry(reader, entry);
    };

    // The version is checked first, because a newer backup may hold other kinds of entry.
    const manifest = manifestSchema.parse(
      JSON.parse(strFromU8(await readEntry(MANIFEST_ENTRY)))
    );
    if (manifest.schemaVersion > MIGRATIONS.length) throw new NewerBackupError();
    const hasUnknownEntry = [...entries.keys()].some(
      (name) => name !== MANIFEST_ENTRY && name !== DATABASE_ENTRY && !parsePhotoId(name)
    );
    if (hasUnknownEntry) throw new DamagedBackupError();

    return {
      entries,
      manifest,
      database: await openSnapshot(
        driver,
        await readEntry(DATABASE_ENTRY),
        manifest.counts
      )
    };
  } catch (error) {
    throw error instanceof NewerBackupError ? error : new DamagedBackupError();
  }
}

async function matchPhotoFiles(
  files: FileStore,
  photos: PhotoFiles[],
  entries: Map<string, ZipEntry>
): Promise<Pick<OpenedBackup, "newFiles" | "missingPhotoCount">> {
  const newFiles: OpenedBackup["newFiles"] = [];
  const missingIds = new Set<string>();
  for (const { id: photoId } of photos) {
    for (const variant of PHOTO_VARIANTS) {
      const path = getPhotoPath(photoId, variant);
      const entry = entries.get(path);
      if (!entry) missingIds.add(photoId);
      else if ((await files.getFileSize(path)) !== entry.size)
        newFiles.push({ photoId, path, entry });
    }
  }
  return { newFiles, missingPhotoCount: missingIds.size };
}

/** Modifies nothing. The caller passes the result to `closeBackup` when finished with it. */
export async function openBackup(
  device: Device,
  uri: string,
  password: string,
  tracker: ProgressTracker
): Promise<OpenedBackup> {
  const reader = await DecryptingReader.openVerified(device, uri, password, tracker);
  let database: OpenDatabase | undefined;
  try {
    const { entries, ...records } = await readRecords(device.database, reader);
    database = records.database;
    const photoFiles = await matchPhotoFiles(
      device.files,
      await database.repositories.photos.listFiles(),
      entries
    );

    // The database needs room for its rollback journal too.
    const databaseSize = entries.get(DATABASE_ENTRY)?.size ?? 0;
    await assertFreeSpace(
      device.files,
      2 * databaseSize + sumBy(photoFiles.newFiles, ({ entry }) => entry.size)
    );
    return { ...records, ...photoFiles, reader };
  } catch (error) {
    reader.close();
    await database?.connection.close();
    throw error;
  }
}

export async function closeBackup({ reader, database }: OpenedBackup): Promise<void> {
  reader.close();
  await database.connection.close();
}
