import { useState, type ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { ListRow } from "@/components/ListRow";
import { formatPressureRange } from "@/domain/limits";
import type { Axle, Limits } from "@/domain/model";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { AxleLimitsSheet } from "./AxleLimitsSheet";
import { parseLimitsValues } from "./limitsValues";
import type { VehicleValues } from "./vehicleValues";

interface AxleRowProps {
  axle: Axle;
  onChange: (axle: Axle) => void;
}

export function AxleRow({ axle, onChange }: AxleRowProps): ReactNode {
  const { getValues } = useFormContext<VehicleValues>();
  const displayUnits = useDisplayUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Axle ${axle.index}`;
  const limitsText = axle.limits
    ? formatPressureRange(axle.limits, displayUnits.pressureUnit)
    : "Default limits";

  function changeLimits(limits: Limits | null): void {
    onChange({ ...axle, limits });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={`${limitsText} ›`}
        accessibilityLabel={`${title}, ${limitsText}`}
        onPress={() => setIsSheetOpen(true)}
        control={
          <SegmentedControl
            accessibilityLabel={`${title} tires`}
            options={[
              { value: false, label: "Single", accessibilityLabel: `${title} single` },
              { value: true, label: "Dual", accessibilityLabel: `${title} dual` },
            ]}
            value={axle.dual}
            onChange={(dual) => onChange({ ...axle, dual })}
          />
        }
      />
      {isSheetOpen && (
        <AxleLimitsSheet
          axle={axle}
          defaultLimits={parseLimitsValues(getValues("limits"), displayUnits)}
          onSubmit={changeLimits}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
