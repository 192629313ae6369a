import { useEffect, useState } from "react";

import type { PickedDocument } from "@/device/documents";
import { useDevice } from "@/state/hooks";

import { useFeedback } from "./feedback/useFeedback";

export interface DocumentSelection {
  document: PickedDocument | null;
  pick: () => Promise<void>;
  clear: () => void;
}

/** Holds a picked document, and deletes its cache copy when it is cleared or replaced. */
export function usePickedDocument(): DocumentSelection {
  const { cache, documents } = useDevice();
  const { showMessage } = useFeedback();
  const [document, setDocument] = useState<PickedDocument | null>(null);

  useEffect(
    () => (document ? () => void cache.deleteFile(document.uri) : undefined),
    [cache, document]
  );

  return {
    document,
    pick: () =>
      documents
        .pickDocument()
        .then(setDocument, () =>
          showMessage("That file couldn't be opened. Check your free space.")
        ),
    clear: () => setDocument(null)
  };
}
