import type { PhotoVariant } from "@/domain/photo";

export const VAULT_DIRECTORY = "photos";

/** Holds the photos of unsaved forms, and is emptied at launch. */
export const STAGING_DIRECTORY = "staging";

export function getPhotoPath(
  id: string,
  variant: PhotoVariant,
  directory = VAULT_DIRECTORY
): string {
  return `${directory}/${id}${variant === "full" ? "" : ".thumb"}.jpg`;
}
