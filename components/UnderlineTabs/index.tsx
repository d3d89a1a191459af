import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ChoiceProps } from "@/components/Form/choice";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.divider }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { borderColor: colors.accent }]}
          >
            <Text
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "text" : "textSecondary"}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", borderBottomWidth: 1 },
  tab: {
    flex: 1,
    justifyContent: "center",
    minHeight: 50,
    paddingTop: SPACING.xs,
    borderBottomWidth: 4,
    borderColor: "transparent",
  },
});
