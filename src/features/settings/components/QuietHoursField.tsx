import { useState, type ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { SelectButton } from "@/components/controls/SelectButton";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Field, FieldRow } from "@/components/forms/Field";
import { Stack } from "@/components/layout/Stack";
import { TimeSheet } from "@/components/sheets/TimeSheet";
import { Caption } from "@/components/Text";
import { combineDateAndTime } from "@/domain/calendar";
import { formatTime } from "@/domain/dateText";
import type { QuietHours } from "@/domain/reminders/quietHours";
import { useSetting, useToday } from "@/state/hooks";

import { useUpdateSettingsMutation } from "../queries";

const BOUNDARY_LABELS: Record<keyof QuietHours, string> = {
  start: "Quiet from",
  end: "Quiet until"
};

export function QuietHoursField(): ReactNode {
  const today = useToday();
  const quietHours = useSetting("quietHours");
  const { runMutation } = useFeedback();
  const [updateSettings] = useUpdateSettingsMutation();
  const [editedBoundary, setEditedBoundary] = useState<keyof QuietHours | null>(null);

  return (
    <Stack gap={6}>
      <FieldRow>
        {toOptions(BOUNDARY_LABELS).map(({ value, label }) => (
          <Field key={value} label={label}>
            <SelectButton
              icon="clock-outline"
              label={label}
              valueText={formatTime(combineDateAndTime(today, quietHours[value]))}
              onPress={() => setEditedBoundary(value)}
            />
          </Field>
        ))}
      </FieldRow>
      <Caption>A reminder in these hours waits until they end.</Caption>
      {editedBoundary && (
        <TimeSheet
          title={BOUNDARY_LABELS[editedBoundary]}
          value={quietHours[editedBoundary]}
          onSelect={(time) =>
            runMutation(
              updateSettings({ quietHours: { ...quietHours, [editedBoundary]: time } })
            )
          }
          onClose={() => setEditedBoundary(null)}
        />
      )}
    </Stack>
  );
}
