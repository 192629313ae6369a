import { Camera, CameraView } from "expo-camera";
import { printAsync } from "expo-print";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Printer, Scanner, ViewfinderProps } from "../labels";
import { hasErrorCode } from "./errors";

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the dialog is closed without printing.
      if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) throw error;
    }
  }
};

function Viewfinder({ onScan }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: Scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder
};
