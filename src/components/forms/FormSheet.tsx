import type { ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { Button } from "../controls/Button";
import { useFeedback, type Deletion } from "../feedback/useFeedback";
import { Sheet } from "../sheets/Sheet";
import { DISCARD_CONFIRMATION, SaveButton, type SaveProps } from "./SaveButton";

interface Props<Input extends FieldValues, Output, Result> extends SaveProps<
  Input,
  Output,
  Result
> {
  title: string;
  deletion?: Deletion;
  onClose: (isSaved?: boolean) => void;
  children: ReactNode;
}

/** A sheet that closes after saving and asks before discarding. */
export function FormSheet<Input extends FieldValues, Output, Result>({
  title,
  deletion,
  onSaved,
  onClose,
  children,
  ...saveProps
}: Props<Input, Output, Result>): ReactNode {
  const { requestConfirmation, confirmDeletion } = useFeedback();
  const { isDirty } = useFormState({ control: saveProps.form.control });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <SaveButton
          {...saveProps}
          onSaved={(result, values) => {
            onClose(true);
            onSaved?.(result, values);
          }}
        />
      }
    >
      {children}
      {deletion && (
        <Button
          destructive
          variant="plain"
          label="Delete"
          onPress={() => confirmDeletion({ ...deletion, onDeleted: onClose })}
        />
      )}
    </Sheet>
  );
}
