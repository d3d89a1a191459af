import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import type { VehicleType } from "@/domain/model";
import { DEFAULT_AXLES, hasDefaultAxles } from "@/domain/vehicleSettings";
import type { VehicleValues } from "./vehicleValues";

const TYPE_OPTIONS = [
  { value: "tractor", label: "Tractor" },
  { value: "trailer", label: "Trailer" },
] as const;

interface TypeFieldProps {
  /** Undefined for a new vehicle, whose unedited layout follows the type. */
  storedType: VehicleType | undefined;
  isCoupled: boolean;
}

export function TypeField({ storedType, isCoupled }: TypeFieldProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<VehicleValues>();
  const { field } = useController({ control, name: "type" });

  function changeType(type: VehicleType): void {
    if (!storedType && hasDefaultAxles(getValues())) {
      setValue("axles", DEFAULT_AXLES[type], { shouldDirty: true });
    }
    field.onChange(type);
  }

  return (
    <SegmentedControl
      accessibilityLabel="Vehicle type"
      options={TYPE_OPTIONS}
      value={field.value}
      // A change made before a driver coupled the vehicle can still be reverted.
      isDisabled={isCoupled && field.value === storedType}
      onChange={changeType}
    />
  );
}
