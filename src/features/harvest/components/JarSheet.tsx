import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { createJar, type Jar } from "@/domain/harvest/jar";
import { jarSchema } from "@/domain/validation/harvest";
import { StrainField } from "@/features/genetics/components/StrainField";
import { useDevice, useNewId, useSetting } from "@/state/hooks";

import { useSaveJarMutation } from "../queries";

export function JarSheet({ record, onClose }: RecordSheetProps<Jar>): ReactNode {
  const id = useNewId();
  const { clock } = useDevice();
  const defaultBurpH = useSetting("defaultBurpH");
  const [saveJar] = useSaveJarMutation();
  const form = useSchemaForm(
    jarSchema,
    record
      ? {
          ...record,
          remainingG: record.remainingG < record.dryWeightG ? record.remainingG : null
        }
      : {
          label: "",
          strainId: null,
          dryWeightG: null,
          remainingG: null,
          sealedAt: clock.getNow().toISOString(),
          burpIntervalH: null
        }
  );
  const { control } = form;

  return (
    <FormSheet
      title={record ? "Edit jar" : "New jar"}
      form={form}
      onSave={(values) =>
        saveJar({ ...(record ?? createJar({ ...values, id })), ...values })
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="label" label="Label" />
        <StrainField
          control={control}
          name="strainId"
          label="Strain"
          noneLabel="Unknown"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="dryWeightG"
          label="Dry weight"
          quantity="weight"
        />
        <NumberField
          control={control}
          name="remainingG"
          label="Left"
          quantity="weight"
          hint="Leave blank if it is full."
        />
      </FieldRow>
      <DateTimeField control={control} name="sealedAt" label="Sealed" />
      <NumberField
        control={control}
        name="burpIntervalH"
        label="Own burp interval"
        quantity="burpInterval"
        hint={`Leave blank for every ${defaultBurpH} h in week 1, daily in week 2, then weekly.`}
      />
    </FormSheet>
  );
}
