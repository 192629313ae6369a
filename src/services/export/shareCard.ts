import type { View } from "react-native";

import type { Device } from "@/device";
import { stripPngMetadata } from "@/domain/images/pngMetadata";

import { writeCacheFile } from "../cacheFiles";

const FILE_NAME = "update.png";

/** Captures `view` at `size` pixels, re-encodes it, strips its metadata and shares it. */
export async function shareCardImage(
  { cache, documents, imageEncoder, viewCapture }: Device,
  view: View,
  size: { width: number; height: number }
): Promise<void> {
  const encodedUri = await imageEncoder.encodeImage(
    await viewCapture.capturePng(view, size),
    { format: "png", maxEdge: Infinity }
  );
  const bytes = await cache
    .readFile(encodedUri)
    .finally(() => cache.deleteFile(encodedUri));
  const { uri } = await writeCacheFile(cache, FILE_NAME, (output) =>
    output.write(stripPngMetadata(bytes))
  );
  await documents.share({ uri, name: FILE_NAME, mimeType: "image/png" });
}
