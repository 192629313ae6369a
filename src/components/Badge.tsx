import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/theme/palette";
import { createStylesHook, usePalette } from "@/theme/styles";
import { PILL_RADIUS } from "@/theme/tokens";

import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "muted" }: Props): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette()[tone];
  return (
    <View style={[styles.badge, { borderColor }]}>
      <Text variant="metaStrong" tone={tone} centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.card
  }
}));
