import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/styles";
import { TEXT_STYLES } from "@/theme/tokens";

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  centered,
  style,
  ...props
}: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color },
        centered && { textAlign: "center" },
        style
      ]}
    />
  );
}

/** Secondary text under or beside a title. */
export function Caption(props: Props): ReactNode {
  return <Text variant="meta" tone="muted" {...props} />;
}
