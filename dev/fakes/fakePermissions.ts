import type { CameraPermission } from "@/services/ports/camera";
import type { PermissionGateway, PermissionStatus } from "@/services/ports/permissions";
import type { FakePermissionName, PhoneEnvironment } from "./phoneEnvironment";

function answerPrompt({ store }: PhoneEnvironment, name: FakePermissionName): PermissionStatus {
  const { permissions, promptAnswer } = store.getState();
  if (permissions[name] !== "requestable") return permissions[name];
  store.setState({ permissions: { ...permissions, [name]: promptAnswer } });
  return promptAnswer;
}

export function createFakePermissions(environment: PhoneEnvironment): PermissionGateway {
  return {
    getReport: () => {
      const { permissions, isLocationEnabled, isBatteryOptimized } = environment.store.getState();
      return Promise.resolve({ statuses: permissions, isLocationEnabled, isBatteryOptimized });
    },
    requestPermission: (name) => {
      answerPrompt(environment, name);
      return Promise.resolve();
    },
    openSettings: (target) => {
      environment.outputs.emit({ type: "settings", target });
      return Promise.resolve();
    },
  };
}

export function createFakeCameraPermission(environment: PhoneEnvironment): CameraPermission {
  return {
    getStatus: () => Promise.resolve(environment.store.getState().permissions.camera),
    requestPermission: () => Promise.resolve(answerPrompt(environment, "camera")),
  };
}
