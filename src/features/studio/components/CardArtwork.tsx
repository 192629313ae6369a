import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { usePalette } from "@/theme/styles";

/** Takes the place of the photo: a sprout on rolling ground. */
export function CardArtwork(): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{ flex: 1, overflow: "hidden", backgroundColor: palette.accentContainer }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 180"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={180} cy={112} r={72} fill={palette.accent} opacity={0.1} />
        <Path
          d="M0 140Q90 112 200 146T360 132V180H0Z"
          fill={palette.accent}
          opacity={0.25}
        />
        <Path d="M0 172Q180 132 360 170V180H0Z" fill={palette.accent} />
        <Path
          d="M177.5 156V112h5v44ZM180 128c-24 2-38-12-38-33 24-2 38 12 38 33ZM179 118c-2-26 14-43 41-41 0 27-14 41-41 41Z"
          fill={palette.accent}
        />
      </Svg>
    </View>
  );
}
