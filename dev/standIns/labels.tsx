import jsQR from "jsqr";
import type { ReactNode } from "react";

import type { Printer, ViewfinderProps } from "@/device/labels";

/** Opens the page in a new tab, from which the browser can print it. */
export const browserPrinter: Printer = {
  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  }
};

async function decodeQrCode(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
    "2d"
  ) as OffscreenCanvasRenderingContext2D;
  context.drawImage(bitmap, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
  return jsQR(data, width, height)?.data ?? "";
}

/** Decodes a chosen picture instead of a camera frame. */
export function PictureViewfinder({ onScan }: ViewfinderProps): ReactNode {
  return (
    <label className="system-dialog">
      Picture of a label
      <input
        type="file"
        accept="image/*"
        style={{ width: "100%" }}
        onChange={async ({ target }) =>
          target.files?.[0] && onScan(await decodeQrCode(target.files[0]))
        }
      />
    </label>
  );
}
