import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { FieldRow } from "@/components/forms/Field";
import { NumberField } from "@/components/forms/NumberField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Sheet } from "@/components/sheets/Sheet";
import { Text } from "@/components/Text";
import {
  calculateStrength,
  QUANTITIES_BY_FORM,
  type NutrientForm,
  type StrengthMeasurement
} from "@/domain/lab/nutrient";
import { strengthMeasurementSchema } from "@/domain/validation/lab";

interface Props {
  nutrientForm: NutrientForm;
  onResult: (ecPerMlPerL: number) => void;
  onClose: () => void;
}

export function StrengthSheet({ nutrientForm, onResult, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useSchemaForm(strengthMeasurementSchema, {
    mlPerL: null,
    ecBefore: null,
    ecAfter: null
  });

  function submitMeasurement(measurement: StrengthMeasurement): void {
    onResult(calculateStrength(measurement));
    onClose();
  }

  return (
    <Sheet
      title="Work out the strength"
      onClose={onClose}
      footer={
        <Button label="Use this strength" onPress={handleSubmit(submitMeasurement)} />
      }
    >
      <Text tone="muted">
        Measure some water, stir in a known dose, then measure again.
      </Text>
      <NumberField
        control={control}
        name="mlPerL"
        label="Dose"
        quantity={QUANTITIES_BY_FORM[nutrientForm].dose}
      />
      <FieldRow compact>
        <NumberField control={control} name="ecBefore" label="Before" quantity="ec" />
        <NumberField control={control} name="ecAfter" label="After" quantity="ec" />
      </FieldRow>
    </Sheet>
  );
}
