import type { FileCache } from "@/device/files";

import { deleteEntry } from "./files";

/** In a browser, the pickers and the image encoder return blob URLs instead of files. */
export const browserCache: FileCache = {
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  clear: () => deleteEntry("cache")
};
