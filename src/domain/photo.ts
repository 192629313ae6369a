import type { Instant } from "./calendar";

export type PhotoVariant = "full" | "thumbnail";

export const PHOTO_VARIANTS: PhotoVariant[] = ["full", "thumbnail"];

export interface FileDigest {
  size: number;
  crc: number;
}

/** Digests are computed once, at import, so that a backup does not scan the bytes again. */
export interface PhotoFiles extends Record<PhotoVariant, FileDigest> {
  id: string;
}

/** A photo imported straight into the vault has no project, entry or problem. */
export interface PhotoOwner {
  projectId: string | null;
  entryId: string | null;
  problemId: string | null;
  at: Instant;
  plantIds: string[];
}

export interface Photo extends PhotoOwner {
  id: string;
}

export const NO_OWNER: Omit<PhotoOwner, "at"> = {
  projectId: null,
  entryId: null,
  problemId: null,
  plantIds: []
};
