import type { ReactNode } from "react";
import type { AccessibilityProps } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "@/theme/styles";
import { MIN_TARGET_SIZE, PILL_RADIUS } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import type { Action } from "./Button";

const STATE_ATTRIBUTES = {
  button: "aria-expanded",
  checkbox: "aria-checked",
  radio: "aria-checked",
  tab: "aria-selected"
} satisfies Record<string, keyof AccessibilityProps>;

interface Props extends Action {
  role?: keyof typeof STATE_ATTRIBUTES;
  icon?: IconName;
  selected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "button",
  icon,
  selected,
  accessibilityLabel = label
}: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? "onAccent" : "text";
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={accessibilityLabel}
      {...{ [STATE_ATTRIBUTES[role]]: selected }}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    borderColor: palette.outline,
    backgroundColor: palette.card
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { flexShrink: 1, fontSize: 13 }
}));
