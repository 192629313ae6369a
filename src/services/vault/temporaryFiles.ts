import type { Services } from "..";
import { savePendingPhotos } from "./importPhotos";
import { STAGING_DIRECTORY } from "./paths";

/** Deletes the files that earlier launches left, after saving any photo that the picker still holds. */
export async function deleteTemporaryFiles(services: Services): Promise<void> {
  await services.device.files.deleteDirectory(STAGING_DIRECTORY);
  await savePendingPhotos(services);
  await services.device.cache.clear();
}
