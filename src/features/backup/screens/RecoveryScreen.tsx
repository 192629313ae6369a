import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { FullScreenMessage } from "@/components/feedback/FullScreenMessage";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { useFeedback } from "@/components/feedback/useFeedback";
import { useLongTask } from "@/components/feedback/useLongTask";
import { startNewDiary } from "@/services/startNewDiary";
import type { DiaryFailure } from "@/services/startup";
import { useAppDispatch, useServices } from "@/state/hooks";
import { reloadDiary } from "@/state/thunks";

import { RestoreButton } from "../components/RestoreButton";

const MESSAGES: Record<DiaryFailure, { title: string; message: string }> = {
  unreadable: {
    title: "Your diary won't open",
    message:
      "Cloche has left it exactly as it is. Check that your phone has free space, then try again."
  },
  missing: {
    title: "Your records are missing",
    message:
      "Cloche found your photos but not the diary they belong to. The photos have been left as they are."
  },
  newerVersion: {
    title: "This diary is from a newer Cloche",
    message: "Update the app to open it. Nothing in it has been changed."
  }
};

export function RecoveryScreen({ failure }: { failure: DiaryFailure }): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const task = useLongTask();
  const { requestConfirmation } = useFeedback();

  async function requestNewDiary(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Start a new diary?",
      message:
        "It keeps your photos but has none of your records. The old file is set aside, not deleted.",
      confirmLabel: "Start a new diary"
    });
    if (!isConfirmed) return;
    await task.run(
      "A new diary couldn't be started. Check your free space.",
      async (tracker) => {
        await startNewDiary(services, tracker);
        await dispatch(reloadDiary());
      }
    );
  }

  return (
    <FullScreenMessage icon="database-alert-outline" {...MESSAGES[failure]}>
      <LongTaskControls task={task}>
        <Button label="Try again" onPress={() => dispatch(reloadDiary())} />
        <RestoreButton />
        {failure !== "newerVersion" && (
          <Button variant="plain" label="Start a new diary" onPress={requestNewDiary} />
        )}
      </LongTaskControls>
    </FullScreenMessage>
  );
}
