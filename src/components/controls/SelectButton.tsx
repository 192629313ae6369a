import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import type { Action } from "./Button";
import { useInputStyles } from "./Input";

interface Props extends Action {
  valueText: string | null | undefined;
  placeholder?: string;
  icon: IconName;
  hasError?: boolean;
}

/** Looks like an `Input` and opens a picker. */
export function SelectButton({
  label,
  valueText,
  placeholder = "Choose",
  icon,
  hasError,
  onPress
}: Props): ReactNode {
  const styles = useInputStyles();
  const text = valueText ?? placeholder;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[styles.frame, hasError && styles.invalid]}
    >
      <>
        <Text
          tone={valueText ? "text" : "muted"}
          numberOfLines={1}
          style={{ flex: 1, fontSize: 16 }}
        >
          {text}
        </Text>
        <Icon name={icon} tone="muted" />
      </>
    </TouchableRipple>
  );
}
