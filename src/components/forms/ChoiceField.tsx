import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { ChipGroup } from "../controls/ChipGroup";
import type { Option } from "../controls/options";
import { Field, type FieldProps } from "./Field";

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: Option<Value>[];
  /** Pressing the selected chip sets the value to null. */
  optional?: boolean;
  onSelect?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
  optional,
  onSelect
}: Props<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(optional && value === field.value ? null : value);
          onSelect?.(value);
        }}
      />
    </Field>
  );
}
