import type { View } from "react-native";

export interface ViewCapture {
  /** Returns a data URI. `size` is in pixels. */
  capturePng(view: View, size: { width: number; height: number }): Promise<string>;
}

export interface TextClipboard {
  copyText(text: string): Promise<void>;
}
