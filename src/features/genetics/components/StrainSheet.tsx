import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { createStrain, STRAIN_TYPES, type Strain } from "@/domain/strain";
import { strainSchema } from "@/domain/validation/genetics";
import { useNewId } from "@/state/hooks";

import { useSaveStrainMutation } from "../queries";
import { StrainField } from "./StrainField";

export function StrainSheet({ record, onClose }: RecordSheetProps<Strain>): ReactNode {
  const id = useNewId();
  const [saveStrain] = useSaveStrainMutation();
  const form = useSchemaForm(strainSchema, record ?? createStrain(id));
  const { control } = form;
  const isAutoflower = useWatch({ control, name: "type" }) === "auto";

  return (
    <FormSheet
      title={record ? "Edit strain" : "New strain"}
      form={form}
      onSave={saveStrain}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={toOptions(STRAIN_TYPES)}
      />
      <FieldRow>
        <StrainField
          control={control}
          name="motherId"
          label="Mother"
          noneLabel="Not known"
        />
        <StrainField
          control={control}
          name="fatherId"
          label="Father"
          noneLabel="Not known"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="floweringDays"
          label={isAutoflower ? "Seed to harvest" : "Flowering time"}
          quantity="days"
        />
        <TextField control={control} name="breeder" label="Breeder" />
      </FieldRow>
    </FormSheet>
  );
}
