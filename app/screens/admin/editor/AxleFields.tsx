import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { PickerRow } from "@/components/Form/PickerRow";
import { ListGroup } from "@/components/ListGroup";
import { SectionLabel } from "@/components/SectionLabel";
import type { Axle } from "@/domain/model";
import { MAX_AXLE_COUNT, MIN_AXLE_COUNT } from "@/domain/positions";
import { resizeAxles } from "@/domain/vehicleSettings";
import { formatTireCount, joinDetails } from "@/domain/vehicleText";
import { AxleRow } from "./AxleRow";
import type { VehicleValues } from "./vehicleValues";

const AXLE_COUNT_OPTIONS = Array.from(
  { length: MAX_AXLE_COUNT - MIN_AXLE_COUNT + 1 },
  (_, offset) => ({ value: MIN_AXLE_COUNT + offset, label: String(MIN_AXLE_COUNT + offset) }),
);

export function AxleFields(): ReactNode {
  const { field } = useController<VehicleValues, "axles">({ name: "axles" });
  const { value: axles, onChange } = field;
  // Includes removed axles, so that raising the count again restores their tires and limits.
  const [cachedAxles, setCachedAxles] = useState<Axle[]>([]);

  function changeAxleCount(axleCount: number): void {
    const allAxles = [...axles, ...cachedAxles.slice(axles.length)];
    setCachedAxles(allAxles);
    onChange(resizeAxles(allAxles, axleCount));
  }

  function replaceAxle(changedAxle: Axle): void {
    onChange(axles.map((axle) => (axle.index === changedAxle.index ? changedAxle : axle)));
  }

  return (
    <>
      <SectionLabel label={joinDetails("Axle layout", formatTireCount({ axles }))} />
      <ListGroup>
        <PickerRow
          label="Axles"
          options={AXLE_COUNT_OPTIONS}
          value={axles.length}
          onChange={changeAxleCount}
        />
        {axles.map((axle) => (
          <AxleRow key={axle.index} axle={axle} onChange={replaceAxle} />
        ))}
      </ListGroup>
    </>
  );
}
