import type { ReactNode } from "react";
import { Pressable, View, type StyleProp, type ViewStyle } from "react-native";

import type { Action } from "@/components/controls/Button";
import { Icon, type IconName } from "@/components/Icon";
import { createStylesHook } from "@/theme/styles";
import { PILL_RADIUS } from "@/theme/tokens";

import { PhotoImage } from "./PhotoImage";

interface Props extends Action {
  id: string;
  style: StyleProp<ViewStyle>;
  cornerIcon?: IconName;
}

/** A square, pressable thumbnail. */
export function PhotoTile({ id, label, style, cornerIcon, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <PhotoImage id={id} style={styles.image} />
      {cornerIcon && (
        <View style={styles.corner}>
          <Icon name={cornerIcon} tone="onAccent" size={16} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  image: { aspectRatio: 1 },
  pressed: { opacity: 0.7 },
  corner: {
    position: "absolute",
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.accent
  }
}));
