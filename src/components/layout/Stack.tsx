import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_GAP } from "@/theme/tokens";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
  alignTop?: boolean;
}

export function Stack({ gap = CARD_GAP, fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 8,
  wrap,
  spread,
  alignTop,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        alignTop && styles.alignTop,
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  alignTop: { alignItems: "flex-start" }
});
