import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { usePickedDocument } from "@/components/usePickedDocument";
import { formatTimeSpan } from "@/domain/dateText";
import { formatCount, joinParts } from "@/domain/text";
import { useToday } from "@/state/hooks";

import { useDeleteSensorImportMutation, useListSensorImportsQuery } from "../queries";
import { SensorImportSheet } from "./SensorImportSheet";

export function SensorImports({
  projectId,
  onImported
}: {
  projectId: string;
  onImported: () => void;
}): ReactNode {
  const today = useToday();
  const { confirmDeletion } = useFeedback();
  const { document, pick, clear } = usePickedDocument();
  const { data: imports = [] } = useListSensorImportsQuery(projectId);
  const [deleteImport] = useDeleteSensorImportMutation();

  return (
    <>
      <Button
        variant="outlined"
        icon="file-import-outline"
        label="Import sensor file"
        onPress={pick}
      />
      {imports.length > 0 && (
        <Card title="Imported readings">
          {imports.map(({ id, name, readingCount, firstAt, lastAt }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={joinParts(
                formatTimeSpan(firstAt, lastAt, today),
                formatCount(readingCount, "reading")
              )}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${name}`}
                  onPress={() =>
                    confirmDeletion({
                      name,
                      message:
                        "Its readings leave the charts. Your journal stays as it is.",
                      deleteRecord: () => deleteImport(id)
                    })
                  }
                />
              }
            />
          ))}
        </Card>
      )}
      {document && (
        <SensorImportSheet
          projectId={projectId}
          document={document}
          onImported={onImported}
          onClose={clear}
        />
      )}
    </>
  );
}
