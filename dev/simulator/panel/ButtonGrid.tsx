import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { SPACING } from "@/constants/spacing";

export function ButtonGrid({ buttons }: { buttons: readonly ButtonProps[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {buttons.map((button) => (
        <Button key={button.label} variant="neutral" size="compact" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
