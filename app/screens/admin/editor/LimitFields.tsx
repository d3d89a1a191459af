import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { SPACING } from "@/constants/spacing";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { ColdPressureField } from "./ColdPressureField";
import type { LimitsFormValues } from "./limitsValues";

/** Edits the `limits` of the enclosing form: a vehicle's defaults or one axle's own. */
export function LimitFields({ labelPrefix }: { labelPrefix: string }): ReactNode {
  const { control } = useFormContext<LimitsFormValues>();
  const { pressureUnit, tempUnit } = useDisplayUnits();
  const fieldProps = {
    control,
    inputMode: "decimal",
    enterKeyHint: "done",
    selectTextOnFocus: true,
    style: styles.field,
  } as const;
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <ControlledTextField
          {...fieldProps}
          name="limits.low"
          dependentName="limits.high"
          label="Low"
          accessibilityLabel={`${labelPrefix} low pressure`}
          suffix={pressureUnit}
        />
        <ControlledTextField
          {...fieldProps}
          name="limits.high"
          label="High"
          accessibilityLabel={`${labelPrefix} high pressure`}
          suffix={pressureUnit}
        />
        <ControlledTextField
          {...fieldProps}
          name="limits.highTemp"
          label="High temp"
          accessibilityLabel={`${labelPrefix} high temperature`}
          suffix={`°${tempUnit}`}
        />
      </View>
      <ColdPressureField />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.sm },
  field: { flex: 1 },
});
