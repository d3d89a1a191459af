import { DeviceEventEmitter, NativeModules } from "react-native";
import { createFake } from "./createFake";

export const fakeNetwork = createFake(
  () => ({ state: { type: "cellular", isConnected: true as boolean | null } }),
  {
    setState(type: string, isConnected: boolean | null) {
      this.state = { type, isConnected };
      DeviceEventEmitter.emit("netInfo.networkStatusDidChange", this.state);
    },
  },
);

// jest-expo already defines this module, as a read-only property.
Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => fakeNetwork.state,
});
