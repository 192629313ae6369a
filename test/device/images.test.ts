import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync
} from "expo-image-picker";

import { imageEncoder } from "@/device/expo/imageEncoder";
import { imagePicker } from "@/device/expo/imagePicker";

const mockImage = {
  width: 3000,
  height: 4000,
  release: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: "encoded" }))
};
const mockContext = {
  release: jest.fn(),
  renderAsync: async () => mockImage,
  resize: jest.fn(() => mockContext)
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" }
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: async () => ({ granted: false })
}));

test("a denied camera is reported without opening it", async () => {
  expect(await imagePicker.pickImages("camera")).toBe("denied");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("the library opens for several unprocessed images", async () => {
  expect(await imagePicker.pickImages("library")).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    quality: 1,
    exif: false,
    allowsMultipleSelection: true
  });
});

test("a pending error result yields no images", async () => {
  getPendingResultAsync.mockResolvedValue({ code: "ERR", message: "failed" });
  expect(await imagePicker.takePendingImages()).toEqual([]);
});

test("the encoder limits the longer edge", async () => {
  await imageEncoder.encodeImage("picked", { format: "jpeg", maxEdge: 2560 });
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2560 });
});

test("the encoder does not enlarge an image", async () => {
  await imageEncoder.encodeImage("picked", { format: "jpeg", maxEdge: 5000 });
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test("the encoder releases its bitmaps when saving fails", async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error("disk full"));
  await expect(
    imageEncoder.encodeImage("picked", { format: "jpeg", maxEdge: 2560 })
  ).rejects.toThrow("disk full");
  expect(mockImage.release).toHaveBeenCalledTimes(2);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
