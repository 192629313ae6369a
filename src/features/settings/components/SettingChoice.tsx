import type { ReactNode } from "react";

import { ChipGroup } from "@/components/controls/ChipGroup";
import type { Option } from "@/components/controls/options";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Field } from "@/components/forms/Field";
import type { Settings } from "@/domain/settings";
import { useSetting } from "@/state/hooks";

import { useUpdateSettingsMutation } from "../queries";

interface Props<Key extends keyof Settings> {
  setting: Key;
  label: string;
  hint?: string;
  options: Option<Settings[Key]>[];
}

export function SettingChoice<Key extends keyof Settings>({
  setting,
  label,
  hint,
  options
}: Props<Key>): ReactNode {
  const value = useSetting(setting);
  const { runMutation } = useFeedback();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <Field label={label} hint={hint}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={(newValue) => runMutation(updateSettings({ [setting]: newValue }))}
      />
    </Field>
  );
}
