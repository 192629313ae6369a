import type { ReactNode } from "react";
import { Text as SvgText, type TextProps } from "react-native-svg";

import { usePalette } from "@/theme/styles";
import { FONTS } from "@/theme/tokens";

export function ChartLabel({
  isStrong,
  ...props
}: TextProps & { isStrong?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <SvgText
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={isStrong ? 12 : 11}
      fill={isStrong ? palette.text : palette.muted}
      {...props}
    />
  );
}
