import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { createStylesHook } from "@/theme/styles";
import { RADIUS, SCREEN_PADDING } from "@/theme/tokens";

import { Button } from "../controls/Button";
import { Stack } from "../layout/Stack";
import { Text } from "../Text";
import type { Confirmation } from "./useFeedback";
import { useModalRegistration } from "./useModalRegistration";

export interface ConfirmationDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  alternative,
  onAnswer
}: ConfirmationDialogProps): ReactNode {
  const styles = useStyles();
  useModalRegistration();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          accessibilityLabel={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <Stack gap={8}>
            <Button
              label={confirmLabel}
              destructive={destructive}
              onPress={() => onAnswer(true)}
            />
            {alternative && (
              <Button
                variant="outlined"
                label={alternative.label}
                onPress={() => {
                  onAnswer(false);
                  alternative.onPress();
                }}
              />
            )}
            {cancelLabel !== null && (
              <Button
                variant="plain"
                label={cancelLabel}
                onPress={() => onAnswer(false)}
              />
            )}
          </Stack>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 400,
    maxHeight: "90%",
    borderRadius: RADIUS,
    backgroundColor: palette.card
  },
  content: { gap: 12, padding: SCREEN_PADDING }
}));
