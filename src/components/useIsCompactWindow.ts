import { useWindowDimensions } from "react-native";

/** Measured in units of the text size. */
const MIN_REGULAR_HEIGHT = 660;

/** True when the window is too short to pin optional content above a scrolling body. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
