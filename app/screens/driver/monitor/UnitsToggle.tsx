import { useState, type ReactNode } from "react";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { PillButton } from "@/components/PillButton";
import { SectionLabel } from "@/components/SectionLabel";
import { Sheet } from "@/components/Sheet";
import { PRESSURE_UNIT_OPTIONS, TEMP_UNIT_OPTIONS } from "@/constants/unitOptions";
import type { DisplayUnits } from "@/domain/model";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";

export function UnitsToggle(): ReactNode {
  const { prefs } = useServices();
  const displayUnits = useDisplayUnits();
  const [isOpen, setIsOpen] = useState(false);
  const label = `${displayUnits.pressureUnit} · °${displayUnits.tempUnit}`;

  function selectUnit(changes: Partial<DisplayUnits>): void {
    prefs.updatePrefs(changes);
    setIsOpen(false);
  }

  return (
    <>
      <PillButton
        label={label}
        accessibilityLabel={`Units: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Units" onClose={() => setIsOpen(false)}>
        <SectionLabel label="Pressure" />
        <SegmentedControl
          accessibilityLabel="Pressure unit"
          options={PRESSURE_UNIT_OPTIONS}
          value={displayUnits.pressureUnit}
          onChange={(pressureUnit) => selectUnit({ pressureUnit })}
        />
        <SectionLabel label="Temperature" />
        <SegmentedControl
          accessibilityLabel="Temperature unit"
          options={TEMP_UNIT_OPTIONS}
          value={displayUnits.tempUnit}
          onChange={(tempUnit) => selectUnit({ tempUnit })}
        />
      </Sheet>
    </>
  );
}
