import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { FullScreenMessage } from "@/components/feedback/FullScreenMessage";
import type { DiaryFailure } from "@/services/startup";
import { openDiary } from "@/state/diarySlice";
import { useAppDispatch } from "@/state/hooks";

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
  return (
    <FullScreenMessage icon="database-alert-outline" {...MESSAGES[failure]}>
      <Button label="Try again" onPress={() => dispatch(openDiary())} />
    </FullScreenMessage>
  );
}
