import type { Documents, OutgoingFile } from "@/device/documents";
import { pickDocument } from "@/device/expo/documentPicker";

import { readBlob } from "./cache";

async function downloadFile({ uri, name }: OutgoingFile): Promise<string> {
  // The download gets its own URL, which outlives the cache file.
  const href = URL.createObjectURL(await readBlob(uri));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  return href;
}

/** Saving and sharing both download the file. */
export const browserDocuments: Documents = {
  pickDocument,
  saveToDirectory: downloadFile,
  share: async (file) => void (await downloadFile(file))
};
