import type { Device } from "@/device";
import { openEagerly } from "@/device/database";
import { imageEncoder } from "@/device/expo/imageEncoder";
import { imagePicker } from "@/device/expo/imagePicker";
import { locator } from "@/device/expo/location";
import { clipboard, viewCapture } from "@/device/expo/sharing";
import { random } from "@/device/expo/system";

import { createStandIns, type StandIns } from "./standIns";
import { browserCache } from "./standIns/cache";
import { browserDatabase } from "./standIns/database";
import { browserDocuments } from "./standIns/documents";
import { createBrowserFileStore } from "./standIns/files";
import { browserPrinter, PictureViewfinder } from "./standIns/labels";

export type DevDevice = Device & StandIns;

/** Combines the real adapters that work in a browser with stand-ins for the others. */
export function createDevDevice(): DevDevice {
  const standIns = createStandIns(localStorage);
  return {
    ...standIns,
    cache: browserCache,
    clipboard,
    viewCapture,
    database: openEagerly(browserDatabase),
    documents: browserDocuments,
    files: createBrowserFileStore(),
    imageEncoder,
    imagePicker: {
      ...imagePicker,
      pickImages: async (source) =>
        source === "camera" && standIns.toggles.isOn("cameraDenied")
          ? "denied"
          : imagePicker.pickImages(source)
    },
    locator,
    printer: browserPrinter,
    random,
    scanner: {
      requestPermission: async () => !standIns.toggles.isOn("cameraDenied"),
      Viewfinder: PictureViewfinder
    }
  };
}
