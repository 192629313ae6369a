import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { Option } from "../controls/options";
import { SelectButton } from "../controls/SelectButton";
import { OptionSheet, type CreateOption } from "../sheets/OptionSheet";
import { useDisclosure } from "../useDisclosure";
import { Field, type FieldProps } from "./Field";

export interface RecordFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds an option with this label that sets the value to null. */
  noneLabel?: string;
  onSelect?: (id: string | null) => void;
}

interface Props<Values extends FieldValues> extends RecordFieldProps<Values> {
  options: Option<string>[];
  placeholder?: string;
  emptyMessage?: string;
  create?: CreateOption;
}

/** Selects one record id from a list that is too long for chips. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  noneLabel,
  placeholder = noneLabel,
  onSelect,
  ...sheetProps
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const noneOptions = noneLabel && field.value ? [{ value: null, label: noneLabel }] : [];

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        icon="chevron-down"
        label={label}
        valueText={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<string | null>
          {...sheetProps}
          title={label}
          options={[...noneOptions, ...options]}
          value={field.value}
          onSelect={(id) => {
            field.onChange(id);
            onSelect?.(id);
          }}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
