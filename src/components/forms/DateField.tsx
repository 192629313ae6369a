import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { formatDate } from "@/domain/dateText";

import { SelectButton } from "../controls/SelectButton";
import { DateSheet, type DateLimits } from "../sheets/DateSheet";
import { useDisclosure } from "../useDisclosure";
import { Field, type FieldProps } from "./Field";

interface Props<Values extends FieldValues> extends FieldProps<Values>, DateLimits {
  onSelect?: (date: string | null) => void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onSelect,
  ...limits
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        icon="calendar-blank-outline"
        label={label}
        valueText={field.value && formatDate(field.value)}
        placeholder="Not set"
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DateSheet
          {...limits}
          title={label}
          value={field.value}
          onSelect={(date) => {
            field.onChange(date);
            onSelect?.(date);
          }}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
