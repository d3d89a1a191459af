import type { ReactNode } from "react";
import { SectionLabel } from "@/components/SectionLabel";
import { SPARE_SENSOR_IDS } from "@/dev/simulator/SensorSimulator";
import type { Simulator } from "@/dev/simulator/Simulator";
import { ButtonGrid } from "./ButtonGrid";
import { CommandField } from "./CommandField";

const INFLATION_KPA = 40;
const QR_SAMPLES = [
  { label: "Kit of two IDs", content: "12A0C4&22B7E9" },
  { label: "Code without an ID", content: "https://example.com/manual" },
];

export function SensorSetupControls({
  simulator: { sensors, qrScans },
}: {
  simulator: Simulator;
}): ReactNode {
  return (
    <>
      <SectionLabel label="Auto-learn: spare sensors in range" />
      <ButtonGrid
        buttons={SPARE_SENSOR_IDS.map((sensorId) => ({
          label: `Inflate ${sensorId}`,
          onPress: () => sensors.getSensor(sensorId).addAir(INFLATION_KPA),
        }))}
      />
      <SectionLabel label="QR scan: show a code to the camera" />
      <CommandField
        label="QR content"
        initialText="00FF10"
        buttonLabel="Show code"
        onSubmit={(content) => qrScans.emit(content)}
      />
      <ButtonGrid
        buttons={QR_SAMPLES.map(({ label, content }) => ({
          label,
          onPress: () => qrScans.emit(content),
        }))}
      />
    </>
  );
}
