import { createContext, use } from "react";

export const WRITE_FAILED_MESSAGE =
  "Cloche couldn't save that, so nothing was changed. Check that your phone has free space, then try again.";

/** The value that an RTK Query mutation trigger returns. */
export interface PendingMutation<Result = unknown> {
  unwrap(): Promise<Result>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  destructive?: boolean;
  /** A third choice. It counts as cancelling. */
  alternative?: { label: string; onPress: () => void };
}

export interface Deletion extends Pick<Confirmation, "message" | "alternative"> {
  name: string;
  deleteRecord: () => PendingMutation;
  onDeleted?: () => void;
}

export interface Feedback {
  showMessage(message: string, undo?: () => PendingMutation): void;
  showAlert(title: string, message: string): void;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Calls `onSuccess` with the result of `mutation`, or shows its error in a dialog. */
  runMutation<Result>(
    mutation: PendingMutation<Result>,
    onSuccess?: (result: Result) => void
  ): Promise<void>;
  /** Asks for confirmation, then runs `deleteRecord`. */
  confirmDeletion(deletion: Deletion): Promise<void>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error("useFeedback requires a FeedbackProvider ancestor");
  return feedback;
}
