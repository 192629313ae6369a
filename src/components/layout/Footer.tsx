import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type PropsWithChildren, type ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { createStylesHook } from "@/theme/styles";
import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import { Stack } from "./Stack";

/** Holds a screen's main action at the bottom, above the keyboard when it is open. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const tabBarHeight = use(BottomTabBarHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight }}>
      <Stack gap={8} style={useStyles().footer}>
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    backgroundColor: palette.screen
  }
}));
