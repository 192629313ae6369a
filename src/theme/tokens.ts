import type { TextStyle, ViewStyle } from "react-native";

export const RADIUS = 8;
export const PILL_RADIUS = 999;
export const SCREEN_PADDING = 20;
export const CARD_GAP = 14;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;

/** Centres content in a column on wide screens. */
export const CONTENT_COLUMN: ViewStyle = {
  width: "100%",
  maxWidth: 640,
  alignSelf: "center"
};

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold"
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heavy, fontSize: 36, lineHeight: 42 },
  screenTitle: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONTS.heavy, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.heavy, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  metaStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.heavy,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase"
  }
} satisfies Record<string, TextStyle>;
