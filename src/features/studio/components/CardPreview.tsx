import type { ReactNode } from "react";
import { View } from "react-native";

import { useLayoutSize } from "@/components/useLayoutSize";
import { createStylesHook } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { UpdateCardView, type UpdateCardProps } from "./UpdateCardView";

export function CardPreview(props: UpdateCardProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <View
      role="figure"
      aria-label="Card preview"
      onLayout={handleLayout}
      style={useStyles().frame}
    >
      {width > 0 && <UpdateCardView {...props} width={width} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    borderRadius: RADIUS,
    overflow: "hidden",
    boxShadow: `0 0 0 1px ${palette.outline}`
  }
}));
