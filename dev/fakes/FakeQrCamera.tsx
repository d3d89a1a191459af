import { useEffect, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { QrCameraProps } from "@/services/ports/camera";
import type { Emitter } from "@/services/runtime/Emitter";

/** Creates a camera view that scans each content that `scans` emits. */
export function createFakeQrCamera(scans: Emitter<string>): ComponentType<QrCameraProps> {
  return function FakeQrCamera({ isTorchOn, onScan }: QrCameraProps): ReactNode {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return (
      <View
        testID="camera"
        style={[StyleSheet.absoluteFill, isTorchOn ? styles.lit : styles.unlit]}
      />
    );
  };
}

const styles = StyleSheet.create({
  lit: { backgroundColor: "#5B6867" },
  unlit: { backgroundColor: "#1D2726" },
});
