import { setStringAsync } from "expo-clipboard";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { TextClipboard, ViewCapture } from "../sharing";

export const viewCapture: ViewCapture = {
  capturePng(view, { width, height }) {
    // iOS takes the size in points; Android takes it in pixels.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
    // A file result can land in Android's external cache, which other apps can read.
    return captureRef(view, {
      format: "png",
      result: "data-uri",
      width: width / scale,
      height: height / scale
    });
  }
};

export const clipboard: TextClipboard = {
  copyText: async (text) => void (await setStringAsync(text))
};
