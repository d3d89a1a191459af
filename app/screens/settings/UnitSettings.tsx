import type { ReactNode } from "react";
import { PickerRow } from "@/components/Form/PickerRow";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { PRESSURE_UNITS } from "@/domain/model";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";

const PRESSURE_OPTIONS = PRESSURE_UNITS.map((unit) => ({ value: unit, label: unit }));
const TEMPERATURE_OPTIONS = [
  { value: "F", label: "°F", accessibilityLabel: "Fahrenheit" },
  { value: "C", label: "°C", accessibilityLabel: "Celsius" },
] as const;

export function UnitSettings(): ReactNode {
  const { prefs } = useServices();
  const units = useDisplayUnits();
  return (
    <ListSection label="Units">
      <PickerRow
        label="Pressure"
        options={PRESSURE_OPTIONS}
        value={units.pressureUnit}
        onChange={(pressureUnit) => prefs.updatePrefs({ pressureUnit })}
      />
      <ListRow
        title="Temperature"
        control={
          <SegmentedControl
            accessibilityLabel="Temperature unit"
            options={TEMPERATURE_OPTIONS}
            value={units.tempUnit}
            onChange={(tempUnit) => prefs.updatePrefs({ tempUnit })}
          />
        }
      />
    </ListSection>
  );
}
