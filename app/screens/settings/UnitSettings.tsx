import type { ReactNode } from "react";
import { PickerRow } from "@/components/Form/PickerRow";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { PRESSURE_UNIT_OPTIONS, TEMP_UNIT_OPTIONS } from "@/constants/unitOptions";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";

export function UnitSettings(): ReactNode {
  const { prefs } = useServices();
  const displayUnits = useDisplayUnits();
  return (
    <ListSection label="Units">
      <PickerRow
        label="Pressure"
        options={PRESSURE_UNIT_OPTIONS}
        value={displayUnits.pressureUnit}
        onChange={(pressureUnit) => prefs.updatePrefs({ pressureUnit })}
      />
      <ListRow
        title="Temperature"
        control={
          <SegmentedControl
            accessibilityLabel="Temperature unit"
            options={TEMP_UNIT_OPTIONS}
            value={displayUnits.tempUnit}
            onChange={(tempUnit) => prefs.updatePrefs({ tempUnit })}
          />
        }
      />
    </ListSection>
  );
}
