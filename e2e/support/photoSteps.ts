import { createTaggedJpeg } from "../../test/support/images";
import type { AppDriver } from "./appDriver";

export function toJpegFile(buffer = createTaggedJpeg(), name = "photo.jpg") {
  return { name, mimeType: "image/jpeg", buffer };
}

/** Adds one photo to the open quick log. */
export async function attachPhoto(app: AppDriver, file = toJpegFile()) {
  await app.tap("Photo");
  await app.chooseFiles("Import", file);
  await app.getControl("Remove photo 1").waitFor();
}
