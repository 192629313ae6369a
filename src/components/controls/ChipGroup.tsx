import type { ReactNode } from "react";

import { Row } from "../layout/Stack";
import { Chip } from "./Chip";
import type { Option } from "./options";

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange
}: SelectionProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
