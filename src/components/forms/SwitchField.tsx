import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { SwitchRow } from "../controls/SwitchRow";
import type { FieldProps } from "./Field";

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />
  );
}
