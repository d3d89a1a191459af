import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { ControlledTextField } from "@/components/Form/ControlledTextField";

export interface SensorValues {
  sensorId: string;
}

interface SensorIdFieldProps {
  control: Control<SensorValues>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function SensorIdField({ control, autoFocus, onSubmit }: SensorIdFieldProps): ReactNode {
  return (
    <ControlledTextField
      control={control}
      name="sensorId"
      label="Sensor ID"
      placeholder="6 to 8 characters"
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
