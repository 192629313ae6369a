import { setStringAsync } from "expo-clipboard";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { clipboard, viewCapture } from "@/device/expo/sharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

test.each([
  ["ios", 360],
  ["android", 1080]
])(
  "a 1080 px capture on %s is requested as %d, without a file",
  async (platform, expectedSize) => {
    jest.replaceProperty(Platform, "OS", platform);
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);
    await viewCapture.capturePng("view", { width: 1080, height: 1080 });
    expect(captureRef).toHaveBeenCalledWith("view", {
      format: "png",
      result: "data-uri",
      width: expectedSize,
      height: expectedSize
    });
  }
);

test("text is copied to the clipboard", async () => {
  await clipboard.copyText("Day 12");
  expect(setStringAsync).toHaveBeenCalledWith("Day 12");
});
