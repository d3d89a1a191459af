import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { SPACING } from "@/constants/spacing";
import type { VehicleValues } from "./vehicleValues";
import { VinField, type VinFieldProps } from "./VinField";

export function IdentityFields({ onDecodeVin }: VinFieldProps): ReactNode {
  const { control, setFocus } = useFormContext<VehicleValues>();
  const textProps = {
    control,
    autoComplete: "off",
    autoCorrect: false,
    enterKeyHint: "next",
    submitBehavior: "submit",
  } as const;
  return (
    <>
      <ControlledTextField
        {...textProps}
        name="unitNumber"
        label="Unit number"
        autoCapitalize="characters"
        onSubmitEditing={() => setFocus("vin")}
      />
      <VinField onDecodeVin={onDecodeVin} />
      <View style={styles.row}>
        <ControlledTextField
          {...textProps}
          name="make"
          label="Make"
          autoCapitalize="words"
          onSubmitEditing={() => setFocus("model")}
          style={styles.make}
        />
        <ControlledTextField
          {...textProps}
          name="model"
          label="Model"
          autoCapitalize="words"
          onSubmitEditing={() => setFocus("year")}
          style={styles.model}
        />
        <ControlledTextField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
          enterKeyHint="done"
          style={styles.year}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  make: { flex: 9 },
  model: { flex: 8 },
  year: { flex: 5 },
});
