import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { BROADCAST_ID_LENGTH, parseSensorId } from "@/domain/sensorIds";

const LONG_ID_HINT =
  "The supported sensors broadcast 6 characters. Check in Auto-learn that this is the right ID.";

export interface SensorValues {
  sensorId: string;
}

interface SensorIdFieldProps {
  control: Control<SensorValues>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function SensorIdField({ control, autoFocus, onSubmit }: SensorIdFieldProps): ReactNode {
  const idLength = parseSensorId(useWatch({ control, name: "sensorId" }))?.length ?? 0;
  return (
    <ControlledTextField
      control={control}
      name="sensorId"
      label="Sensor ID"
      placeholder="6 to 8 characters"
      hint={idLength > BROADCAST_ID_LENGTH ? LONG_ID_HINT : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      enterKeyHint="done"
      // The keyboard stays open for the next position.
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
