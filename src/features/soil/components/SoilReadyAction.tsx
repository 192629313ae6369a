import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useFeedback } from "@/components/feedback/useFeedback";
import type { Reminder } from "@/domain/reminders/reminder";

import { useAcknowledgeSoilBatchMutation, useSaveSoilBatchMutation } from "../queries";

export function SoilReadyAction({
  reminder: { id, title }
}: {
  reminder: Reminder;
}): ReactNode {
  const { runMutation, showMessage } = useFeedback();
  const [acknowledgeBatch] = useAcknowledgeSoilBatchMutation();
  const [saveBatch] = useSaveSoilBatchMutation();
  return (
    <Button
      variant="outlined"
      label="OK"
      accessibilityLabel={`OK: ${title}`}
      onPress={() =>
        runMutation(acknowledgeBatch(id), (batch) =>
          showMessage("Cleared from Today", () => saveBatch(batch))
        )
      }
    />
  );
}
