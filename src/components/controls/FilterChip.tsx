import type { ReactNode } from "react";

import { OptionSheet } from "../sheets/OptionSheet";
import { useDisclosure } from "../useDisclosure";
import { Chip } from "./Chip";
import type { Option } from "./options";

interface Props<Value> {
  title: string;
  /** The label of the null value, which applies no filter. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value> | null) => void;
}

export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange
}: Props<Value>): ReactNode {
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Chip
        icon={value === null ? "filter-outline" : "filter"}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
