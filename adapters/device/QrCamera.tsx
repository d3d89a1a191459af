import { CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { QrCameraProps } from "@/services/ports/camera";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}
