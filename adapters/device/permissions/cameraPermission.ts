import { Camera } from "expo-camera";
import type { CameraPermission } from "@/services/ports/camera";
import { convertPermissionResponse } from "./permissionStatus";

export const cameraPermission: CameraPermission = {
  getStatus: () => Camera.getCameraPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermissionResponse),
};
