import type { Cipher } from "./cipher";
import type { DatabaseDriver } from "./database";
import type { Documents } from "./documents";
import type { FileCache, FileStore } from "./files";
import type { ImageEncoder, ImagePicker } from "./images";
import type { Printer, Scanner } from "./labels";
import type { Locator } from "./location";
import type { Notifier } from "./notifications";
import type { Authenticator, ScreenPrivacy, SecretStore } from "./security";
import type { TextClipboard, ViewCapture } from "./sharing";
import type { Clock, Lifecycle, Random } from "./system";

/** Every phone capability that the app uses. The entry point passes one to `<App>`. */
export interface Device {
  authenticator: Authenticator;
  cache: FileCache;
  cipher: Cipher;
  clipboard: TextClipboard;
  clock: Clock;
  database: DatabaseDriver;
  documents: Documents;
  files: FileStore;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;
  lifecycle: Lifecycle;
  locator: Locator;
  notifier: Notifier;
  printer: Printer;
  random: Random;
  scanner: Scanner;
  screenPrivacy: ScreenPrivacy;
  secrets: SecretStore;
  viewCapture: ViewCapture;
}
