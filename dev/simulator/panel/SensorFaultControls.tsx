import type { ReactNode } from "react";
import { SectionLabel } from "@/components/SectionLabel";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { parseDecimal } from "@/domain/measurements";
import { ButtonGrid } from "./ButtonGrid";
import { CommandField } from "./CommandField";

/** What the standard packet can carry. */
const VALUE_RANGES = { kpa: { min: 0, max: 6553 }, tempC: { min: -50, max: 205 } };

export function SensorFaultControls({ sensor }: { sensor: SimulatedSensor }): ReactNode {
  function overrideValue(field: keyof typeof VALUE_RANGES, text: string): string | void {
    const { min, max } = VALUE_RANGES[field];
    const value = parseDecimal(text);
    if (value === null || value < min || value > max) {
      return `Enter a number from ${min} to ${max}.`;
    }
    sensor.overrideValues({ [field]: value });
  }

  return (
    <>
      <SectionLabel label={`Sensor ${sensor.sensorId}`} />
      <CommandField
        label="Pressure (kPa)"
        initialText="590"
        buttonLabel="Set pressure"
        onSubmit={(text) => overrideValue("kpa", text)}
      />
      <CommandField
        label="Temperature (°C)"
        initialText="85"
        buttonLabel="Set temperature"
        onSubmit={(text) => overrideValue("tempC", text)}
      />
      <ButtonGrid
        buttons={[
          { label: "Leak flag", onPress: () => sensor.overrideValues({ leakFlag: true }) },
          { label: "Slow leak", onPress: () => sensor.startSlowLeak() },
          { label: "Blowout", onPress: () => sensor.overrideValues({ kpa: 0 }) },
          { label: "Hot brake", onPress: () => sensor.startHotBrake() },
          { label: "Silent sensor", onPress: () => sensor.stopReporting() },
          { label: "Drain battery", onPress: () => sensor.overrideValues({ batteryPct: 12 }) },
          { label: "Omit service UUID", onPress: () => sensor.omitServiceUuid() },
          { label: "Restore tire", variant: "outlined", onPress: () => sensor.restoreTire() },
        ]}
      />
    </>
  );
}
