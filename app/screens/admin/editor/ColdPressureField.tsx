import { useState, type ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { Button } from "@/components/Button";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { validateColdPressure } from "@/domain/vehicleValidation";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { applyColdPressure, type LimitsFormValues } from "./limitsValues";

export function ColdPressureField(): ReactNode {
  const { control, getValues, setError, setValue } = useFormContext<LimitsFormValues>();
  const displayUnits = useDisplayUnits();
  const [isExpanded, setIsExpanded] = useState(getValues("limits.coldPressure") !== "");

  function handleApply(): void {
    const values = getValues("limits");
    const message = validateColdPressure(values.coldPressure, displayUnits.pressureUnit);
    if (message) return setError("limits.coldPressure", { message });
    setValue("limits", applyColdPressure(values, displayUnits), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsExpanded(false);
  }

  if (!isExpanded) {
    return (
      <Button
        label="Set from cold pressure"
        icon="snowflake"
        variant="neutral"
        size="compact"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <ControlledTextField
      control={control}
      name="limits.coldPressure"
      label="Cold pressure"
      hint="Sets low 10% under and high 25% over, so a warm tire stays in range."
      suffix={displayUnits.pressureUnit}
      inputMode="decimal"
      enterKeyHint="done"
      autoFocus
      onSubmitEditing={handleApply}
      trailing={<Button label="Apply" variant="outlined" size="compact" onPress={handleApply} />}
    />
  );
}
