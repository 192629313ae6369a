import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps, type ViewStyle } from "react-native";

import { createStylesHook, usePalette } from "@/theme/styles";
import { FONTS, RADIUS } from "@/theme/tokens";

interface Props extends TextInputProps {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: ViewStyle;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hasError,
  leading,
  trailing,
  frameStyle,
  onFocusChange,
  style,
  ...props
}: Props): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(value: boolean): void {
    setIsFocused(value);
    onFocusChange?.(value);
  }

  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        hasError && styles.invalid
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoComplete="off"
        importantForAutofill="no"
        keyboardAppearance={palette.isDark ? "dark" : "light"}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        {...props}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createStylesHook((palette) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.inputOutline,
    backgroundColor: palette.card
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.danger },
  // The frame draws the focus ring, so the input draws none of its own.
  input: {
    flex: 1,
    minWidth: 44,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: "top" }
}));
