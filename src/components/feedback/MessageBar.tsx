import type { ReactNode } from "react";
import { Snackbar } from "react-native-paper";

import {
  CONTENT_COLUMN,
  FONTS,
  MIN_TARGET_SIZE,
  RADIUS,
  TAB_BAR_HEIGHT
} from "@/theme/tokens";

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 7000;
/** Clears the tab bar and a floating button or form footer. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 72;

interface Props {
  message: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

export function MessageBar({ message, onUndo, onDismiss }: Props): ReactNode {
  return (
    <Snackbar
      visible
      duration={onUndo ? UNDO_DURATION_MS : DURATION_MS}
      onDismiss={onDismiss}
      action={
        onUndo && {
          label: "Undo",
          onPress: onUndo,
          contentStyle: { minHeight: MIN_TARGET_SIZE },
          labelStyle: { fontFamily: FONTS.heavy }
        }
      }
      wrapperStyle={[CONTENT_COLUMN, { bottom: BOTTOM_OFFSET }]}
      style={{ borderRadius: RADIUS }}
    >
      {message}
    </Snackbar>
  );
}
