import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { Row, Stack } from "@/components/layout/Stack";
import { useDisclosure } from "@/components/useDisclosure";
import {
  getStrengthUnit,
  NUTRIENT_FORMS,
  QUANTITIES_BY_FORM,
  type Nutrient
} from "@/domain/lab/nutrient";
import { nutrientSchema } from "@/domain/validation/lab";
import { useNewId, useUnits } from "@/state/hooks";

import { useDeleteNutrientMutation, useSaveNutrientMutation } from "../queries";
import { StrengthSheet } from "./StrengthSheet";

const EMPTY_VALUES = {
  name: "",
  form: "liquid",
  n: null,
  p: null,
  k: null,
  ecPerMlPerL: null,
  bottleMl: null,
  remainingMl: null
} as const;

export function NutrientSheet({
  record,
  template,
  onSaved,
  onClose
}: RecordSheetProps<Nutrient>): ReactNode {
  const id = useNewId();
  const units = useUnits();
  const calculator = useDisclosure();
  const [saveNutrient] = useSaveNutrientMutation();
  const [deleteNutrient] = useDeleteNutrientMutation();
  const form = useSchemaForm(
    nutrientSchema,
    record ?? { ...EMPTY_VALUES, ...template, id }
  );
  const { control } = form;
  const nutrientForm = useWatch({ control, name: "form" });
  const stockQuantity = QUANTITIES_BY_FORM[nutrientForm].stock;

  return (
    <FormSheet
      title={record ? "Edit product" : "New product"}
      form={form}
      onSave={saveNutrient}
      onSaved={(_result, values) => onSaved?.(values)}
      onClose={onClose}
      deletion={
        record && {
          name: record.name,
          message: "Past mixes keep its name and strength.",
          deleteRecord: () => deleteNutrient(record.id)
        }
      }
    >
      <TextField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="form"
        label="Form"
        options={toOptions(NUTRIENT_FORMS)}
      />
      <Row alignTop>
        {(["n", "p", "k"] as const).map((name) => (
          <Stack key={name} fill>
            <NumberField
              control={control}
              name={name}
              label={name.toUpperCase()}
              quantity="percent"
            />
          </Stack>
        ))}
      </Row>
      <FieldRow compact>
        <NumberField
          control={control}
          name="bottleMl"
          label="Size"
          quantity={stockQuantity}
        />
        <NumberField
          control={control}
          name="remainingMl"
          label="Left"
          quantity={stockQuantity}
          hint="Leave blank if it is full."
        />
      </FieldRow>
      <NumberField
        control={control}
        name="ecPerMlPerL"
        label="Strength"
        quantity="strength"
        unit={getStrengthUnit(units, nutrientForm)}
        hint="Leave blank if you don't know it."
      />
      <Button
        variant="outlined"
        icon="calculator-variant-outline"
        label="Work it out from a reading"
        onPress={calculator.open}
      />
      {calculator.isOpen && (
        <StrengthSheet
          nutrientForm={nutrientForm}
          onResult={(strength) => form.setValue("ecPerMlPerL", strength, USER_EDIT)}
          onClose={calculator.close}
        />
      )}
    </FormSheet>
  );
}
