import { z } from "zod";

export const MANIFEST_ENTRY = "manifest.json";
export const DATABASE_ENTRY = "diary.sqlite";

export const manifestSchema = z.object({
  schemaVersion: z.int(),
  createdAt: z.iso.datetime(),
  counts: z.record(z.string(), z.int())
});

export type Manifest = z.output<typeof manifestSchema>;

/** A photo's entry is named by its vault path. Returns undefined for any other name. */
export function parsePhotoId(entryName: string): string | undefined {
  return /^photos\/([\w-]+)(\.thumb)?\.jpg$/.exec(entryName)?.[1];
}
