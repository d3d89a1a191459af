import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface SelectionMarkProps {
  isSelected: boolean;
  /** Replaces the check mark where the order of selection matters. */
  ordinal?: number;
}

export function SelectionMark({ isSelected, ordinal }: SelectionMarkProps): ReactNode {
  const { colors } = useTheme();
  if (!isSelected)
    return <View style={[styles.mark, styles.empty, { borderColor: colors.border }]} />;
  return (
    <View style={[styles.mark, { backgroundColor: colors.brand }]}>
      {ordinal === undefined ? (
        <Icon name="check-bold" size={16} color="background" />
      ) : (
        <Text variant="detail" weight="bold" color="background" allowFontScaling={false}>
          {ordinal}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  empty: { borderWidth: 2 },
});
