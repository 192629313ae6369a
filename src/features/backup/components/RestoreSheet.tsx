import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { Notice } from "@/components/feedback/Notice";
import { useFeedback } from "@/components/feedback/useFeedback";
import { useLongTask } from "@/components/feedback/useLongTask";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Sheet } from "@/components/sheets/Sheet";
import type { PickedDocument } from "@/device/documents";
import { restorePasswordSchema } from "@/domain/validation/backup";
import { closeBackup, openBackup, type OpenedBackup } from "@/services/backup/openBackup";
import { restoreBackup } from "@/services/backup/restoreBackup";
import { ALL_TAGS, api } from "@/state/api";
import { openDiary } from "@/state/diarySlice";
import { useAppDispatch, useServices } from "@/state/hooks";
import { reloadDiary } from "@/state/thunks";

import { BackupContents } from "./BackupContents";

const FAILURE_MESSAGE =
  "The restore didn't finish. Check that your phone has free space, then try again.";

export function RestoreSheet({
  document,
  onClose
}: {
  document: PickedDocument;
  onClose: () => void;
}): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const task = useLongTask();
  const { showMessage } = useFeedback();
  const { control, handleSubmit } = useSchemaForm(restorePasswordSchema, {
    password: ""
  });
  const [backup, setBackup] = useState<OpenedBackup | null>(null);

  useEffect(() => (backup ? () => void closeBackup(backup) : undefined), [backup]);

  function openFile({ password }: { password: string }): Promise<void> {
    return task.run(FAILURE_MESSAGE, async (tracker) =>
      setBackup(await openBackup(services.device, document.uri, password, tracker))
    );
  }

  function replaceDiary(openedBackup: OpenedBackup): Promise<void> {
    return task.run(FAILURE_MESSAGE, async (tracker) => {
      try {
        await restoreBackup(services, openedBackup, tracker);
      } catch (error) {
        // The failure may have come after the database was closed, or after the commit.
        if (!services.storage.isOpen()) await dispatch(openDiary());
        dispatch(api.util.invalidateTags([...ALL_TAGS]));
        throw error;
      }
      await dispatch(reloadDiary());
      showMessage("Diary restored");
    });
  }

  return (
    <Sheet
      title="Restore a backup"
      onClose={task.progress ? task.cancel : onClose}
      footer={
        <LongTaskControls task={task}>
          {backup ? (
            <Button
              destructive
              label="Replace my diary"
              onPress={() => replaceDiary(backup)}
            />
          ) : (
            <Button label="Open backup" onPress={handleSubmit(openFile)} />
          )}
        </LongTaskControls>
      }
    >
      {backup ? (
        <>
          <BackupContents {...backup} />
          <Notice
            tone="caution"
            message="This replaces every record and photo now in Cloche. The app lock stays as it is."
          />
        </>
      ) : (
        <TextField
          control={control}
          name="password"
          label="Password"
          hint={document.name}
          secureTextEntry
          autoCapitalize="none"
        />
      )}
    </Sheet>
  );
}
