import type { PropsWithChildren, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import { Stack } from "./Stack";

/** Keeps content clear of a floating button, and a focused field clear of a form's footer. */
const BOTTOM_CLEARANCE = 96;

export const BODY_STYLE: ViewStyle = {
  paddingHorizontal: SCREEN_PADDING,
  paddingTop: 4,
  paddingBottom: BOTTOM_CLEARANCE
};

export function ScrollBody({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={BOTTOM_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <Stack style={[CONTENT_COLUMN, BODY_STYLE]}>{children}</Stack>
    </KeyboardAwareScrollView>
  );
}
