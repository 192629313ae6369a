import { useCallback, useState, type ReactNode } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/Icon";
import { Caption } from "@/components/Text";
import type { PhotoVariant } from "@/domain/photo";
import { useServices } from "@/state/hooks";
import { createStylesHook } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

interface Props {
  id: string;
  variant?: PhotoVariant;
  resizeMode?: "cover" | "contain";
  style: StyleProp<ViewStyle>;
  onLoadEnd?: () => void;
}

export function PhotoImage({
  id,
  variant = "thumbnail",
  resizeMode,
  style,
  onLoadEnd
}: Props): ReactNode {
  const styles = useStyles();
  const uri = useServices().vault.getUri(id, variant);

  const [failedUri, setFailedUri] = useState<string | null>(null);
  const handleError = useCallback(() => setFailedUri(uri), [uri]);

  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <>
          <Icon name="image-off-outline" tone="muted" />
          <Caption numberOfLines={1}>Missing</Caption>
        </>
      ) : (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          onError={handleError}
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: palette.panel
  }
}));
