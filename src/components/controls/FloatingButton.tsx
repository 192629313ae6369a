import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "@/theme/styles";
import { PILL_RADIUS, SCREEN_PADDING } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import type { Action } from "./Button";

export function FloatingButton({
  icon,
  label,
  onPress
}: Action & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <>
        <Icon name={icon} tone="onAccent" />
        <Text variant="cardTitle" tone="onAccent">
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    position: "absolute",
    right: SCREEN_PADDING,
    bottom: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.accent,
    boxShadow: `0 6px 14px -4px ${palette.scrim}`
  }
}));
