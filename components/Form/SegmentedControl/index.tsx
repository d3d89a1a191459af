import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ChoiceProps } from "@/components/Form/choice";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  isDisabled?: boolean;
}

/** Fills the width of a column, and takes the width of its labels in a row. */
export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: isDisabled ? colors.textSecondary : colors.text };
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.surface }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="detail"
                weight="semibold"
                color={isSelected ? "background" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", paddingHorizontal: 3 },
  track: {
    position: "absolute",
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.sheet,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 7,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 21,
    overflow: "hidden",
  },
});
