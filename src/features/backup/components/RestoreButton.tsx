import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { usePickedDocument } from "@/components/usePickedDocument";

import { RestoreSheet } from "./RestoreSheet";

export function RestoreButton(): ReactNode {
  const { document, pick, clear } = usePickedDocument();
  return (
    <>
      <Button variant="outlined" label="Restore a backup" onPress={pick} />
      {document && <RestoreSheet document={document} onClose={clear} />}
    </>
  );
}
