import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { toggleItem } from "@/domain/collections";

import { Button } from "../controls/Button";
import { Chip } from "../controls/Chip";
import type { Option } from "../controls/options";
import { Row } from "../layout/Stack";
import { Field, type FieldProps } from "./Field";

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selection: string[] = field.value;
  const allValues = options.map(({ value }) => value);
  const isAllSelected = allValues.every((value) => selection.includes(value));

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => {
          const isSelected = selection.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? "check" : undefined}
              selected={isSelected}
              onPress={() => field.onChange(toggleItem(selection, option.value))}
            />
          );
        })}
        {options.length > 2 && (
          <Button
            variant="plain"
            label={isAllSelected ? "None" : "All"}
            onPress={() => field.onChange(isAllSelected ? [] : allValues)}
          />
        )}
      </Row>
    </Field>
  );
}
