import { getDocumentAsync } from "expo-document-picker";

import type { PickedDocument } from "../documents";

export async function pickDocument(): Promise<PickedDocument | null> {
  // Some document providers cannot seek, so the file is read from a copy.
  const { assets } = await getDocumentAsync({
    copyToCacheDirectory: true,
    base64: false
  });
  return assets?.[0] ?? null;
}
