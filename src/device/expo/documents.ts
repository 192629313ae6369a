import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Documents } from "../documents";
import { pickDocument } from "./documentPicker";
import { hasErrorCode } from "./errors";

/** The codes of Android and iOS. */
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export const documents: Documents = {
  pickDocument,

  async saveToDirectory({ uri, name }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      // Android's content URIs need not contain the file name, so the copy is found by elimination.
      const existingUris = directory.list().map((entry) => entry.uri);
      await new File(uri).copy(directory);
      const copy = directory.list().find((entry) => !existingUris.includes(entry.uri));
      if (!copy) throw new Error(`${name} is not in the directory that it was copied to`);
      return copy.uri;
    } catch (error) {
      if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
      throw error;
    }
  },

  share: ({ uri, mimeType }) => shareAsync(uri, { mimeType })
};
