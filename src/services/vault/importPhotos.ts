import type { PickedImage } from "@/device/images";
import { UserFacingError } from "@/domain/errors";
import { createEntryDraft } from "@/domain/logEntry";
import { NO_OWNER } from "@/domain/photo";
import type { PhotoFilter } from "@/storage/repositories/photos";

import type { Services } from "..";
import { saveEntry } from "../journal";
import type { Vault } from "./vault";

export interface StagingResult {
  photoIds: string[];
  failureMessages: string[];
}

/** Stages `images` one at a time, since each decodes to 4 bytes per pixel. A failure skips that image. */
export async function stagePhotos(
  vault: Vault,
  images: PickedImage[],
  onProgress?: (completedCount: number) => void
): Promise<StagingResult> {
  const result: StagingResult = { photoIds: [], failureMessages: [] };
  for (const [index, image] of images.entries()) {
    onProgress?.(index);
    try {
      result.photoIds.push(await vault.stagePhoto(image));
    } catch (error) {
      const reason =
        error instanceof UserFacingError ? error.message : "couldn't be read or stored";
      result.failureMessages.push(
        `${image.fileName ?? `Photo ${index + 1}`} ${reason}, so it was left out.`
      );
    }
  }
  return result;
}

/** Saves staged photos as a note in `projectId`, or without an owner when it is null. */
export function saveVaultPhotos(
  services: Services,
  photoIds: string[],
  { projectId, plantId }: PhotoFilter = {}
): Promise<void> {
  const { clock, random } = services.device;
  if (!projectId)
    return services.vault.saveWithPhotos(
      { ...NO_OWNER, at: clock.getNow().toISOString() },
      photoIds
    );
  return saveEntry(services, {
    ...createEntryDraft(random.createId(), projectId),
    plantIds: plantId ? [plantId] : [],
    photoIds
  });
}

/** Saves the photos that were picked while Android had destroyed the activity. */
export async function savePendingPhotos(services: Services): Promise<void> {
  const { photoIds } = await stagePhotos(
    services.vault,
    await services.device.imagePicker.takePendingImages()
  );
  if (photoIds.length > 0) await saveVaultPhotos(services, photoIds);
}
