import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { mapQuery } from "@/components/feedback/queryState";
import { useFeedback } from "@/components/feedback/useFeedback";
import { QuerySheet } from "@/components/sheets/QuerySheet";
import { useDisclosure } from "@/components/useDisclosure";
import type { Reminder } from "@/domain/reminders/reminder";
import { QuickLogSheet } from "@/features/journal/components/QuickLogSheet";

import {
  useCompleteTaskMutation,
  useListTasksQuery,
  useReopenTaskMutation
} from "../queries";

interface Props {
  reminder: Reminder;
  variant?: "filled" | "outlined";
  onCompleted?: () => void;
}

/** Completes a task. A watering task is completed by logging the watering. */
export function TaskAction({
  reminder: { id, kind, title },
  variant = "outlined",
  onCompleted
}: Props): ReactNode {
  const logSheet = useDisclosure();
  const { runMutation, showMessage } = useFeedback();
  const [completeTask] = useCompleteTaskMutation();
  const [reopenTask] = useReopenTaskMutation();

  function markDone(): Promise<void> {
    return runMutation(completeTask(id), (completion) => {
      showMessage("Done, and noted in the journal", () => reopenTask(completion));
      onCompleted?.();
    });
  }

  if (kind !== "watering")
    return (
      <Button
        variant={variant}
        label="Done"
        accessibilityLabel={`Done: ${title}`}
        ignoresDoubleTap
        onPress={markDone}
      />
    );
  return (
    <>
      <Button
        variant={variant}
        label="Log"
        accessibilityLabel={`Log: ${title}`}
        onPress={logSheet.open}
      />
      {logSheet.isOpen && <WateringSheet taskId={id} onClose={logSheet.close} />}
    </>
  );
}

function WateringSheet({
  taskId,
  onClose
}: {
  taskId: string;
  onClose: () => void;
}): ReactNode {
  const query = mapQuery(
    useListTasksQuery(),
    (tasks) => tasks.find(({ id }) => id === taskId)?.subject
  );
  return (
    <QuerySheet title="Log" query={query} onClose={onClose}>
      {({ projectId, plantIds }) => (
        <QuickLogSheet
          type="water"
          projectId={projectId}
          plantIds={plantIds}
          onClose={onClose}
        />
      )}
    </QuerySheet>
  );
}
