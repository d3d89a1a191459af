import type { PermissionStatus } from "./permissions";

/** Props of the camera view that an entry point passes to the app. The view fills its parent. */
export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (content: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
