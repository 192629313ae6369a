import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { Input } from "../controls/Input";
import { Field, type FieldProps } from "./Field";

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<
    TextInputProps,
    "placeholder" | "multiline" | "secureTextEntry" | "autoCapitalize"
  >;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
      />
    </Field>
  );
}
