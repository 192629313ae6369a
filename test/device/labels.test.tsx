import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { printAsync } from "expo-print";

import { printer, scanner } from "@/device/expo/labels";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: jest.fn()
}));

test("closing the print dialog is not an error", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printer.printHtml("<p>")).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ html: "<p>" });
});

test("any other print failure is passed on", async () => {
  printAsync.mockRejectedValue(new Error("No print service"));
  await expect(printer.printHtml("<p>")).rejects.toThrow("No print service");
});

test("a denied camera is reported", async () => {
  expect(await scanner.requestPermission()).toBe(false);
});

test("the viewfinder reports the content of QR codes", () => {
  const onScan = jest.fn();
  render(<scanner.Viewfinder onScan={onScan} />);
  const [props] = CameraView.mock.lastCall;
  props.onBarcodeScanned({ data: "jar:1" });
  expect(props.barcodeScannerSettings).toEqual({ barcodeTypes: ["qr"] });
  expect(onScan).toHaveBeenCalledWith("jar:1");
});
