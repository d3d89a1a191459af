import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";

export function StepLabel({ step }: { step: 1 | 2 }): ReactNode {
  return (
    <Text
      aria-label={`Step ${step} of 2`}
      variant="detail"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.label}
    >
      {step} of 2
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: SPACING.sm },
});
