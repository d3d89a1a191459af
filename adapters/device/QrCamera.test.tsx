import "@/tests/support/native/installNativeFakes";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { QrCamera } from "./QrCamera";

const props = { isTorchOn: false, onScan: jest.fn(), onError: jest.fn() };

test("scans QR codes only", () => {
  render(<QrCamera {...props} />);

  expect(screen.root).toHaveProp("barcodeScannerSettings", { barcodeTypes: ["qr"] });
});

test("passes the content of a code to onScan", () => {
  render(<QrCamera {...props} />);

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "00FF10" });

  expect(props.onScan.mock.calls).toEqual([["00FF10"]]);
});

test("turns the torch on", () => {
  render(<QrCamera {...props} isTorchOn />);

  expect(screen.root).toHaveProp("enableTorch", true);
});

test("calls onError if the camera cannot start", () => {
  render(<QrCamera {...props} />);

  fireEvent(screen.root, "mountError", { message: "Camera is in use" });

  expect(props.onError).toHaveBeenCalledTimes(1);
});
