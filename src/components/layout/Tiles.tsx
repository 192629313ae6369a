import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import type { Figure } from "@/domain/text";
import { createStylesHook } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { Caption, Text } from "../Text";

export function Tiles({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

export function Tile({ label, value }: Figure): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={useStyles().tile}
    >
      <Text variant="cardTitle">{value}</Text>
      <Caption>{label}</Caption>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.outline,
    backgroundColor: palette.card
  }
}));
