import { saveEntry } from "@/services/journal";

import { createTaggedJpeg } from "./images";
import { buildEntry } from "./records";

/** Puts a tagged JPEG in the cache, as the image picker does. */
export function pickImage({ cache, random }, overrides = {}) {
  const uri = `picked-${random.createId()}`;
  cache.contents.set(uri, createTaggedJpeg());
  return { uri, width: 96, height: 64, ...overrides };
}

export async function savePhotoEntry(services, overrides = {}) {
  const photoId = await services.vault.stagePhoto(pickImage(services.device));
  await saveEntry(services, buildEntry({ photoIds: [photoId], ...overrides }));
  return photoId;
}
