import type { ReactNode } from "react";

import { ChipGroup } from "@/components/controls/ChipGroup";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Field } from "@/components/forms/Field";
import { Card } from "@/components/layout/Card";

import { useGetEnrollmentQuery, useSaveLockSettingsMutation } from "../queries";
import { useLockState } from "../useLockState";

const TIMEOUT_OPTIONS = [0, 1, 5, 15].map((value) => ({
  value,
  label: value === 0 ? "At once" : `${value} min`
}));

export function LockSettingsCard(): ReactNode {
  const { lockOn, lockTimeoutMin } = useLockState();
  const { runMutation } = useFeedback();
  const { data: enrollment, isLoading } = useGetEnrollmentQuery();
  const [saveSettings] = useSaveLockSettingsMutation();
  const canToggle = lockOn || enrollment === "biometric";

  return (
    <Card title="Security">
      <SwitchRow
        label="App lock"
        hint={
          canToggle || isLoading
            ? "Asks for your fingerprint, face or screen lock."
            : "Add a fingerprint or face in your phone's settings to use the lock."
        }
        value={lockOn}
        disabled={!canToggle}
        onChange={(value) => runMutation(saveSettings({ lockOn: value }))}
      />
      {lockOn && (
        <Field label="Lock after leaving">
          <ChipGroup
            label="Lock after leaving"
            options={TIMEOUT_OPTIONS}
            value={lockTimeoutMin}
            onChange={(value) => runMutation(saveSettings({ lockTimeoutMin: value }))}
          />
        </Field>
      )}
    </Card>
  );
}
