import type { Device } from "@/device";
import type { PickedImage } from "@/device/images";
import type { Bytes } from "@/domain/bytes";
import { UserFacingError } from "@/domain/errors";
import { stripJpegMetadata } from "@/domain/images/jpegMetadata";
import type { PhotoVariant } from "@/domain/photo";

const MAX_MEGAPIXELS = 110;
const FULL_EDGE = 2560;
const THUMBNAIL_EDGE = 480;

/** Returns upright JPEGs without metadata. Always deletes `image.uri` and the intermediate files. */
export async function encodePhoto(
  { cache, imageEncoder }: Device,
  image: PickedImage
): Promise<Record<PhotoVariant, Bytes>> {
  const temporaryUris = [image.uri];
  try {
    if (image.width * image.height > MAX_MEGAPIXELS * 1e6) {
      throw new UserFacingError(`is over ${MAX_MEGAPIXELS} megapixels`);
    }
    const fullUri = await imageEncoder.encodeImage(image.uri, {
      format: "jpeg",
      maxEdge: FULL_EDGE
    });
    temporaryUris.push(fullUri);
    const thumbnailUri = await imageEncoder.encodeImage(fullUri, {
      format: "jpeg",
      maxEdge: THUMBNAIL_EDGE
    });
    temporaryUris.push(thumbnailUri);
    return {
      full: stripJpegMetadata(await cache.readFile(fullUri)),
      thumbnail: stripJpegMetadata(await cache.readFile(thumbnailUri))
    };
  } finally {
    await Promise.allSettled(temporaryUris.map((uri) => cache.deleteFile(uri)));
  }
}
