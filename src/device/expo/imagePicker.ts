import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions
} from "expo-image-picker";

import type { ImagePicker } from "../images";

/** Quality 1 copies the file as it is; a lower value would decode it before our size check. */
const OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1, exif: false };

export const imagePicker: ImagePicker = {
  async pickImages(source) {
    if (source === "library") {
      const { assets } = await launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: true
      });
      return assets ?? [];
    }
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return "denied";
    const { assets } = await launchCameraAsync(OPTIONS);
    return assets ?? [];
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? (result.assets ?? []) : [];
  }
};
