import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { viewCapture } from "@/device/expo/sharing";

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
