import { BleManager } from "react-native-ble-plx";

export type BleManagerProvider = () => BleManager;

/** Creates the manager on first use, because creating it shows the Bluetooth prompt on iOS. */
export function createBleManagerProvider(): BleManagerProvider {
  let manager: BleManager | null = null;
  return () => {
    // With both options set, iOS may relaunch a terminated app for a Bluetooth event. The restored
    // state is unused: the services start the scan and connect the dongle at every launch.
    manager ??= new BleManager({
      restoreStateIdentifier: "haulgauge-central",
      restoreStateFunction: () => undefined,
    });
    return manager;
  };
}
