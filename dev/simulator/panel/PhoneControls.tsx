import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Switch } from "@/components/Form/Switch";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";
import type { Simulator } from "@/dev/simulator/Simulator";

const SUSPENSION_MS = 12 * 60_000;
const SKIP_MS = 5 * 60_000;

/** `faultValue` is the value of `field` while the switch is on. */
const FAULTS = [
  { label: "In the background", field: "isForeground", faultValue: false },
  { label: "Airplane mode", field: "isOnline", faultValue: false },
  { label: "Bluetooth off", field: "isBluetoothOn", faultValue: false },
  { label: "Location services off", field: "isLocationEnabled", faultValue: false },
  { label: "Scans fail", field: "isScanFailing", faultValue: true },
  { label: "Dongle out of range", field: "isDongleInRange", faultValue: false },
  { label: "Battery optimization", field: "isBatteryOptimized", faultValue: true },
] as const;

const PERMISSIONS = [
  { label: "Bluetooth", name: "bluetooth" },
  { label: "Precise location", name: "preciseLocation" },
  { label: "Notifications", name: "notifications" },
  { label: "Background location", name: "backgroundLocation" },
  { label: "Camera", name: "camera" },
] as const;

const STATUS_OPTIONS = [
  { value: "granted", label: "Grant" },
  { value: "requestable", label: "Ask" },
  { value: "denied", label: "Deny" },
] as const;

export function PhoneControls({ simulator }: { simulator: Simulator }): ReactNode {
  const phoneState = useStore(simulator.phone.store);

  function toggleField(field: (typeof FAULTS)[number]["field"]): void {
    const changes = { [field]: !phoneState[field] };
    // These two have no change event, so the app sees them only on its return.
    if (field === "isLocationEnabled" || field === "isBatteryOptimized") {
      simulator.changeSystemSettings(changes);
    } else {
      simulator.phone.store.setState(changes);
    }
  }

  return (
    <>
      <ListGroup>
        {FAULTS.map(({ label, field, faultValue }) => (
          <ListRow
            key={field}
            title={label}
            control={
              <Switch
                accessibilityLabel={label}
                value={phoneState[field] === faultValue}
                onChange={() => toggleField(field)}
              />
            }
          />
        ))}
      </ListGroup>
      <Button
        label="System stops the task for 12 minutes"
        variant="neutral"
        onPress={() => simulator.suspendApp(SUSPENSION_MS)}
      />
      <Button
        label="Skip ahead 5 minutes"
        variant="neutral"
        onPress={() => simulator.skipTime(SKIP_MS)}
      />
      <SectionLabel label="Permissions" />
      <ListGroup>
        {PERMISSIONS.map(({ label, name }) => (
          <ListRow
            key={name}
            title={label}
            control={
              <SegmentedControl
                accessibilityLabel={`${label} permission`}
                options={STATUS_OPTIONS}
                value={phoneState.permissions[name]}
                onChange={(status) =>
                  simulator.changeSystemSettings({
                    permissions: { ...phoneState.permissions, [name]: status },
                  })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
