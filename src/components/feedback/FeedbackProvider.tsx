import { useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";

import { getUserMessage } from "@/state/endpoints";

import { Stack } from "../layout/Stack";
import { ConfirmationDialog, type ConfirmationDialogProps } from "./ConfirmationDialog";
import { MessageBar } from "./MessageBar";
import {
  FeedbackContext,
  WRITE_FAILED_MESSAGE,
  type Feedback,
  type PendingMutation
} from "./useFeedback";
import { ModalCountContext } from "./useModalRegistration";

interface Message {
  key: number;
  text: string;
  undo?: () => PendingMutation;
}

/** Hosts the snackbar, the confirmation dialog and every sheet. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<Message | null>(null);
  const [dialog, setDialog] = useState<ConfirmationDialogProps | null>(null);

  const [modalCount, setModalCount] = useState(0);

  const feedback = useMemo((): Feedback => {
    const showMessage: Feedback["showMessage"] = (text, undo) =>
      setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, undo }));

    const requestConfirmation: Feedback["requestConfirmation"] = (confirmation) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setDialog({
          ...confirmation,
          onAnswer(isConfirmed) {
            setDialog(null);
            resolve(isConfirmed);
          }
        });
      });

    const showAlert: Feedback["showAlert"] = (title, text) =>
      void requestConfirmation({
        title,
        message: text,
        confirmLabel: "OK",
        cancelLabel: null
      });

    const runMutation: Feedback["runMutation"] = (mutation, onSuccess) =>
      mutation
        .unwrap()
        .then(onSuccess, (error: unknown) =>
          showAlert("That didn't work", getUserMessage(error) ?? WRITE_FAILED_MESSAGE)
        );

    const confirmDeletion: Feedback["confirmDeletion"] = async ({
      name,
      deleteRecord,
      onDeleted,
      ...details
    }) => {
      const isConfirmed = await requestConfirmation({
        ...details,
        title: `Delete ${name}?`,
        confirmLabel: "Delete",
        destructive: true
      });
      if (isConfirmed) await runMutation(deleteRecord(), () => onDeleted?.());
    };

    return { showMessage, showAlert, requestConfirmation, runMutation, confirmDeletion };
  }, []);

  const undo = message?.undo;
  return (
    <FeedbackContext value={feedback}>
      <ModalCountContext value={setModalCount}>
        <Portal.Host>
          <Stack fill collapsable={false} aria-hidden={modalCount > 0}>
            {children}
          </Stack>
          {message && (
            <MessageBar
              key={message.key}
              message={message.text}
              onUndo={undo && (() => feedback.runMutation(undo()))}
              onDismiss={() => setMessage(null)}
            />
          )}
          {dialog && <ConfirmationDialog {...dialog} />}
        </Portal.Host>
      </ModalCountContext>
    </FeedbackContext>
  );
}
