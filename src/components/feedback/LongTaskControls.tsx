import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "../controls/Button";
import { Notice } from "./Notice";
import { Progress } from "./Progress";
import type { LongTask } from "./useLongTask";

/** Shows the progress of `task` while it runs; otherwise its last error, and `children`. */
export function LongTaskControls({
  task,
  children
}: PropsWithChildren<{ task: LongTask }>): ReactNode {
  if (task.progress) {
    return (
      <>
        <Progress {...task.progress} />
        <Button variant="outlined" label="Cancel" onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {task.errorMessage !== null && <Notice tone="danger" message={task.errorMessage} />}
      {children}
    </>
  );
}
