import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useFeedback } from "@/components/feedback/useFeedback";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Sheet } from "@/components/sheets/Sheet";
import { DELETE_CONFIRMATION_WORD, deleteAllSchema } from "@/domain/validation/backup";
import { deleteAllData } from "@/services/deleteAllData";
import { useAppDispatch, useServices } from "@/state/hooks";
import { reloadDiary } from "@/state/thunks";

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { showAlert } = useFeedback();
  const { control, handleSubmit, formState } = useSchemaForm(deleteAllSchema, {
    confirmation: ""
  });

  async function deleteEverything(): Promise<void> {
    try {
      await deleteAllData(services);
    } catch {
      showAlert(
        "Not everything was deleted",
        "Try again, or uninstall Cloche to remove what is left."
      );
    }
    await dispatch(reloadDiary());
  }

  return (
    <Sheet
      title="Delete all data"
      onClose={onClose}
      footer={
        <Button
          destructive
          label="Delete everything"
          disabled={formState.isSubmitting}
          onPress={handleSubmit(deleteEverything)}
        />
      }
    >
      <Notice
        tone="caution"
        message="Every record, photo, reminder and setting on this phone goes for good. Backups you saved elsewhere stay."
      />
      <TextField
        control={control}
        name="confirmation"
        label={`Type “${DELETE_CONFIRMATION_WORD}”`}
        autoCapitalize="none"
      />
    </Sheet>
  );
}
