import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import type { EntryDraft } from "@/domain/logEntry";

import { MeasurementField } from "./MeasurementField";

const AMOUNT_MODES = { total: "Total", each: "Each" };

interface Props {
  control: Control<EntryDraft>;
  plantCount: number;
}

export function WaterFields({ control, plantCount }: Props): ReactNode {
  return (
    <>
      <FieldRow compact>
        <MeasurementField control={control} name="ph" />
        <MeasurementField control={control} name="ecMs" />
      </FieldRow>
      <FieldRow compact>
        <MeasurementField control={control} name="waterMl" />
        {plantCount > 1 && (
          <ChoiceField
            control={control}
            name="amountMode"
            label={`For ${plantCount} plants`}
            options={toOptions(AMOUNT_MODES)}
          />
        )}
      </FieldRow>
    </>
  );
}
