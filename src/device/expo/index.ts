import { preventAutoHideAsync } from "expo-splash-screen";

import type { Device } from "..";
import { openEagerly } from "../database";
import { cipher } from "./cipher";
import { createDatabaseDriver } from "./database";
import { documents } from "./documents";
import { cache, createFileStore } from "./files";
import { imageEncoder } from "./imageEncoder";
import { imagePicker } from "./imagePicker";
import { printer, scanner } from "./labels";
import { locator } from "./location";
import { notifier } from "./notifications";
import { preparePrivateDirectory } from "./privateDirectory";
import { authenticator, screenPrivacy, secrets } from "./security";
import { clipboard, viewCapture } from "./sharing";
import { clock, lifecycle, random } from "./system";

export function createExpoDevice(): Device {
  void preventAutoHideAsync();
  const privateDirectory = preparePrivateDirectory();
  return {
    authenticator,
    cache,
    cipher,
    clipboard,
    clock,
    database: openEagerly(createDatabaseDriver(privateDirectory)),
    documents,
    files: createFileStore(privateDirectory),
    imageEncoder,
    imagePicker,
    lifecycle,
    locator,
    notifier,
    printer,
    random,
    scanner,
    screenPrivacy,
    secrets,
    viewCapture
  };
}
