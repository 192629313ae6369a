import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { LOT_KINDS, type StashLot } from "@/domain/genetics/stash";
import { lotSchema } from "@/domain/validation/genetics";
import { useNewId, useToday } from "@/state/hooks";

import { useDeleteLotMutation, useSaveLotMutation } from "../queries";
import { StrainField } from "./StrainField";

export function LotSheet({
  record,
  template,
  onSaved,
  onClose
}: RecordSheetProps<StashLot>): ReactNode {
  const id = useNewId();
  const today = useToday();
  const [saveLot] = useSaveLotMutation();
  const [deleteLot] = useDeleteLotMutation();
  const form = useSchemaForm(
    lotSchema,
    record ?? {
      id,
      kind: template?.kind ?? "seed",
      strainId: template?.strainId ?? null,
      quantity: null,
      acquired: today,
      storage: ""
    }
  );
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });

  return (
    <FormSheet
      title={record ? "Edit lot" : "New lot"}
      form={form}
      onSave={saveLot}
      onSaved={(_result, lot) => onSaved?.(lot)}
      onClose={onClose}
      deletion={
        record && {
          name: "this lot",
          message: "Plants sown from it stay.",
          deleteRecord: () => deleteLot(record.id)
        }
      }
    >
      {!record && !template?.kind && (
        <ChoiceField
          control={control}
          name="kind"
          label="Kind"
          options={toOptions(LOT_KINDS)}
        />
      )}
      <StrainField control={control} name="strainId" label="Strain" />
      <FieldRow>
        <NumberField
          key={kind}
          control={control}
          name="quantity"
          label="Quantity"
          quantity={kind === "seed" ? "seedCount" : "pollenMass"}
        />
        <DateField control={control} name="acquired" label="Date" />
      </FieldRow>
      <TextField
        control={control}
        name="storage"
        label="Stored in"
        placeholder="Fridge, blue tin"
      />
    </FormSheet>
  );
}
