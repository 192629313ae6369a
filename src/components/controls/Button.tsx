import { useRef, type ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook, usePalette } from "@/theme/styles";
import { FONTS, MIN_TARGET_SIZE, RADIUS } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

const DOUBLE_TAP_MS = 700;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: "filled" | "outlined" | "plain";
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** For an action that would otherwise be recorded twice. */
  ignoresDoubleTap?: boolean;
  /** Takes a share of the free width in a `Row`. */
  fill?: boolean;
  accessibilityLabel?: string;
}

/** Unlike Paper's Button, wraps its label at large text sizes instead of truncating it. */
export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  destructive,
  disabled,
  ignoresDoubleTap,
  fill,
  accessibilityLabel = label
}: Props): ReactNode {
  const styles = useStyles();
  const tone = destructive ? "danger" : "accent";
  const color = usePalette()[tone];
  const labelTone = variant === "filled" ? "onAccent" : tone;

  const lastPressMsRef = useRef(-Infinity);

  function handlePress(): void {
    const nowMs = performance.now();
    if (ignoresDoubleTap && nowMs - lastPressMsRef.current < DOUBLE_TAP_MS) return;
    lastPressMsRef.current = nowMs;
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        variant === "filled" && { backgroundColor: color },
        variant === "outlined" && [styles.outlined, { borderColor: color }],
        fill && styles.fill,
        disabled && styles.disabled
      ]}
    >
      <>
        {icon && <Icon name={icon} tone={labelTone} size={18} />}
        <Text tone={labelTone} centered style={styles.label}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS
  },
  outlined: { borderWidth: 1, backgroundColor: palette.card },
  fill: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, fontFamily: FONTS.heavy }
}));
