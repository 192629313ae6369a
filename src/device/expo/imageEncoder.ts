import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageEncoder } from "../images";

const JPEG_QUALITY = 0.85;

export const imageEncoder: ImageEncoder = {
  async encodeImage(uri, { format, maxEdge }) {
    const context = ImageManipulator.manipulate(uri);
    // Each image holds a native bitmap that the JavaScript garbage collector frees too late.
    const resources: { release(): void }[] = [context];
    try {
      // Rendering applies the orientation, which the picker's dimensions may not reflect.
      let image = await context.renderAsync();
      resources.push(image);
      if (Math.max(image.width, image.height) > maxEdge) {
        image = await context
          .resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge })
          .renderAsync();
        resources.push(image);
      }
      const result = await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY
      });
      return result.uri;
    } finally {
      for (const resource of resources) resource.release();
    }
  }
};
