import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { formatCount } from "@/domain/text";

interface MissingSensorsFilterProps {
  unitCount: number;
  isApplied: boolean;
  onChange: (isApplied: boolean) => void;
}

export function MissingSensorsFilter({
  unitCount,
  isApplied,
  onChange,
}: MissingSensorsFilterProps): ReactNode {
  if (unitCount === 0 && !isApplied) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-outline" size={18} color="warnText" />
      <Text variant="detail" weight="medium" color="warnText" style={styles.label}>
        {formatCount(unitCount, "unit")} missing sensors
      </Text>
      <Button
        variant="text"
        size="compact"
        label={isApplied ? "Show all" : "Show"}
        accessibilityLabel={isApplied ? "Show all units" : "Show units missing sensors"}
        onPress={() => onChange(!isApplied)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  label: { flex: 1 },
});
