import type { ReactNode } from "react";

import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { WaterProfile } from "@/domain/lab/waterProfile";
import { waterProfileSchema } from "@/domain/validation/lab";
import { useNewId } from "@/state/hooks";

import { useDeleteWaterProfileMutation, useSaveWaterProfileMutation } from "../queries";

export function WaterProfileSheet({
  record,
  template,
  onSaved,
  onClose
}: RecordSheetProps<WaterProfile>): ReactNode {
  const id = useNewId();
  const [saveProfile] = useSaveWaterProfileMutation();
  const [deleteProfile] = useDeleteWaterProfileMutation();
  const form = useSchemaForm(
    waterProfileSchema,
    record ?? { name: "", baseEc: null, ph: null, ...template, id }
  );
  const { control } = form;

  return (
    <FormSheet
      title={record ? "Edit water" : "New water profile"}
      form={form}
      onSave={saveProfile}
      onSaved={(_result, values) => onSaved?.(values)}
      onClose={onClose}
      deletion={
        record && {
          name: record.name,
          message: "Past mixes keep its name and EC.",
          deleteRecord: () => deleteProfile(record.id)
        }
      }
    >
      <TextField control={control} name="name" label="Name" placeholder="Tap water" />
      <FieldRow compact>
        <NumberField control={control} name="baseEc" label="Base EC" quantity="ec" />
        <NumberField control={control} name="ph" label="pH" quantity="ph" />
      </FieldRow>
    </FormSheet>
  );
}
