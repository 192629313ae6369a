import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { NumberField } from "@/components/forms/NumberField";
import {
  ENTRY_MEASUREMENTS,
  type EntryDraft,
  type EntryMeasurement
} from "@/domain/logEntry";

interface Props {
  control: Control<EntryDraft>;
  name: EntryMeasurement;
}

export function MeasurementField(props: Props): ReactNode {
  return <NumberField {...props} {...ENTRY_MEASUREMENTS[props.name]} />;
}
