import type { Device } from "@/device";
import type { PickedImage } from "@/device/images";
import { splitIntoChunks } from "@/domain/collections";
import {
  PHOTO_VARIANTS,
  type PhotoFiles,
  type PhotoOwner,
  type PhotoVariant
} from "@/domain/photo";
import type { DiaryStorage, StorageOperation } from "@/storage/diaryStorage";
import { TaskQueue } from "@/storage/taskQueue";

import { calculateDigest } from "../digest";
import { encodePhoto } from "./encodePhoto";
import { getPhotoPath, STAGING_DIRECTORY, VAULT_DIRECTORY } from "./paths";

const DELETIONS_PER_BATCH = 100;

/** Keeps photo files and rows consistent: a file is written before its row and deleted after it. */
export class Vault {
  private readonly queue = new TaskQueue();
  private readonly stagedPhotos = new Map<string, PhotoFiles>();

  constructor(
    private readonly device: Device,
    private readonly storage: DiaryStorage
  ) {}

  getUri(id: string, variant: PhotoVariant): string {
    const directory = this.stagedPhotos.has(id) ? STAGING_DIRECTORY : VAULT_DIRECTORY;
    return this.device.files.getUri(getPhotoPath(id, variant, directory));
  }

  /** Encodes `image` into the staging directory and returns the new photo's id. */
  async stagePhoto(image: PickedImage): Promise<string> {
    const encoded = await encodePhoto(this.device, image);
    const id = this.device.random.createId();
    try {
      for (const variant of PHOTO_VARIANTS)
        await this.device.files.writeFile(
          getPhotoPath(id, variant, STAGING_DIRECTORY),
          encoded[variant]
        );
    } catch (error) {
      await this.deleteFiles(id, STAGING_DIRECTORY);
      throw error;
    }
    this.stagedPhotos.set(id, {
      id,
      full: calculateDigest(encoded.full),
      thumbnail: calculateDigest(encoded.thumbnail)
    });
    return id;
  }

  /** Deletes the staging copies of `photoIds`. Saved copies are unaffected. */
  discardStagedPhotos(photoIds: string[]): Promise<void> {
    return this.queue.enqueue(() => this.unstagePhotos(photoIds));
  }

  /** Runs `saveOwner` and assigns `photoIds` to `owner` in one transaction. A failure keeps them staged. */
  saveWithPhotos(
    owner: PhotoOwner,
    photoIds: string[],
    saveOwner?: StorageOperation<void>
  ): Promise<void> {
    const newFiles = photoIds.flatMap((id) => this.stagedPhotos.get(id) ?? []);
    const newIds = newFiles.map(({ id }) => id);
    const writeRows = (): Promise<void> =>
      this.storage.write(async (repositories) => {
        await saveOwner?.(repositories);
        await repositories.photos.assignToOwner(owner, photoIds, newFiles);
      });
    if (newIds.length === 0) return writeRows();

    return this.addFiles(newIds, async () => {
      for (const id of newIds) await this.copyFromStaging(id);
      await writeRows();
      await this.unstagePhotos(newIds);
    });
  }

  /**
   * Runs `operation`, which writes the files of `photoIds` and then their rows. The ids are
   * first recorded as pending deletions, so a failure or crash in between leaks no file.
   */
  addFiles(photoIds: string[], operation: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.storage.write(({ photos }) => photos.addPendingDeletions(photoIds));
      try {
        await operation();
      } finally {
        // Deletions that fail here stay pending for the next purge.
        await this.deletePendingFiles().catch(() => undefined);
      }
    });
  }

  /** No file is added to or deleted from the vault while `operation` runs. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(operation);
  }

  purgeDeletedPhotos(): Promise<void> {
    return this.queue.enqueue(() => this.deletePendingFiles());
  }

  private async deletePendingFiles(): Promise<void> {
    const deletions = await this.storage.read(({ photos }) =>
      photos.listPendingDeletions()
    );
    for (const batch of splitIntoChunks(deletions, DELETIONS_PER_BATCH)) {
      for (const { photoId, isReferenced } of batch) {
        if (!isReferenced) await this.deleteFiles(photoId, VAULT_DIRECTORY);
      }
      await this.storage.write(({ photos }) =>
        photos.removePendingDeletions(batch.map(({ photoId }) => photoId))
      );
    }
  }

  private async copyFromStaging(id: string): Promise<void> {
    const { files } = this.device;
    for (const variant of PHOTO_VARIANTS) {
      const bytes = await files.readFile(getPhotoPath(id, variant, STAGING_DIRECTORY));
      if (!bytes) throw new Error(`Staged ${variant} file of photo ${id} does not exist`);
      await files.writeFile(getPhotoPath(id, variant), bytes);
    }
  }

  private async unstagePhotos(photoIds: string[]): Promise<void> {
    const stagedIds = photoIds.filter((id) => this.stagedPhotos.has(id));
    for (const id of stagedIds) this.stagedPhotos.delete(id);
    // A file that fails to delete is removed with the staging directory at the next launch.
    await Promise.allSettled(
      stagedIds.map((id) => this.deleteFiles(id, STAGING_DIRECTORY))
    );
  }

  private async deleteFiles(id: string, directory: string): Promise<void> {
    for (const variant of PHOTO_VARIANTS)
      await this.device.files.deleteFile(getPhotoPath(id, variant, directory));
  }
}
