import { useRef, useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { getUserMessage } from "@/state/endpoints";

import { Button } from "../controls/Button";
import { Notice } from "../feedback/Notice";
import {
  WRITE_FAILED_MESSAGE,
  type Confirmation,
  type PendingMutation
} from "../feedback/useFeedback";
import type { SchemaForm } from "./useSchemaForm";

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true
};

export interface SaveProps<Input extends FieldValues, Output, Result> {
  form: SchemaForm<Input, Output>;
  saveLabel?: string;

  isSaveDisabled?: boolean;
  /** Resolving to false cancels the save. */
  confirmSave?: (values: Output) => Promise<boolean>;
  onSave: (values: Output) => PendingMutation<Result>;
  onSaved?: (result: Result, values: Output) => void;
}

/** Validates and saves `form`. A failure is shown above the button and keeps the values. */
export function SaveButton<Input extends FieldValues, Output, Result>({
  form,
  saveLabel = "Save",
  isSaveDisabled,
  confirmSave,
  onSave,
  onSaved
}: SaveProps<Input, Output, Result>): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because a second press can arrive before a state update has rendered.
  const isSavingRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setErrorMessage(null);
    try {
      if (confirmSave && !(await confirmSave(values))) return;
      const result = await onSave(values).unwrap();
      onSaved?.(result, values);
    } catch (error) {
      setErrorMessage(getUserMessage(error) ?? WRITE_FAILED_MESSAGE);
    } finally {
      isSavingRef.current = false;
    }
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={saveLabel}

        disabled={isSaveDisabled}
        onPress={() => form.handleSubmit(saveValues)()}
      />
    </>
  );
}
