import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "@/theme/styles";
import { MIN_TARGET_SIZE, RADIUS } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import type { Action } from "./Button";

interface Props extends Action {
  icon: IconName;
  filled?: boolean;
}

export function IconButton({ icon, label, filled, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon name={icon} tone={filled ? "onAccent" : "text"} size={22} />
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS
  },
  filled: { backgroundColor: palette.accent }
}));
