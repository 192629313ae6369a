import type { FileCache } from "@/device/files";

import { createBlobReader } from "./blobReader";

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** In a browser, temporary files are blob URLs. */
export const browserCache: FileCache = {
  readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  openReader: async (uri) => createBlobReader(await readBlob(uri)),
  async createWriter() {
    const parts: Blob[] = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes])),
      close: async () => URL.createObjectURL(new Blob(parts))
    };
  },
  // Blob URLs end with the page.
  clear: async () => undefined
};
