import { useState, type ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { Notice } from "@/components/Notice";
import { isVinFormatValid, normalizeVin } from "@/domain/vin";
import type { DecodedVin } from "@/services/ports/adminRepository";
import { mergeDecodedVin, type VehicleValues } from "./vehicleValues";

export interface VinFieldProps {
  /** Resolves to null if `vin` could not be decoded. */
  onDecodeVin: (vin: string) => Promise<DecodedVin | null>;
}

export function VinField({ onDecodeVin }: VinFieldProps): ReactNode {
  const { control, getValues, setValue, trigger } = useFormContext<VehicleValues>();
  const vin = normalizeVin(useWatch({ control, name: "vin" }));
  const [isDecoding, setIsDecoding] = useState(false);
  const [failedVin, setFailedVin] = useState<string | null>(null);

  function fillFields(decodedVin: DecodedVin): void {
    const values = mergeDecodedVin(getValues(), decodedVin);
    for (const name of ["make", "model", "year"] as const) {
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  async function decodeVin(): Promise<void> {
    setFailedVin(null);
    setIsDecoding(true);
    await trigger("vin");
    const decodedVin = isVinFormatValid(vin) ? await onDecodeVin(vin) : null;
    setIsDecoding(false);
    const isVinEdited = normalizeVin(getValues("vin")) !== vin;
    if (isVinEdited) return;
    if (decodedVin) fillFields(decodedVin);
    else setFailedVin(vin);
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="vin"
        label="VIN (optional)"
        placeholder="17 characters"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <Button
            label="Decode"
            variant="outlined"
            size="compact"
            isBusy={isDecoding}
            onPress={() => void decodeVin()}
          />
        }
      />
      {failedVin === vin && (
        <Notice
          variant="warn"
          title="Could not decode VIN"
          message="Type the make, model and year."
        />
      )}
    </>
  );
}
