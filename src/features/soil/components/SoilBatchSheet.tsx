import type { ReactNode } from "react";

import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { SoilBatch } from "@/domain/soilBatch";
import { soilBatchSchema } from "@/domain/validation/care";
import { useNewId, useToday } from "@/state/hooks";

import { useSaveSoilBatchMutation } from "../queries";

export function SoilBatchSheet({
  record,
  onClose
}: RecordSheetProps<SoilBatch>): ReactNode {
  const id = useNewId();
  const today = useToday();
  const batch = record ?? {
    id,
    name: "",
    recipe: "",
    mixedDate: today,
    cureDays: 30,
    usedInProjectId: null,
    acknowledgedDate: null
  };
  const [saveBatch] = useSaveSoilBatchMutation();
  const form = useSchemaForm(soilBatchSchema, batch);
  const { control } = form;

  return (
    <FormSheet
      title={record ? "Edit soil batch" : "New soil batch"}
      form={form}
      onSave={(values) => saveBatch({ ...batch, ...values })}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" placeholder="Spring mix" />
      <FieldRow>
        <DateField control={control} name="mixedDate" label="Mixed" />
        <NumberField
          control={control}
          name="cureDays"
          label="Curing time"
          quantity="days"
        />
      </FieldRow>
      <TextField control={control} name="recipe" label="Recipe" multiline />
    </FormSheet>
  );
}
