import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { ColorName } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";

interface SectionLabelProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({
  label,
  icon,
  color = "textSecondary",
  style,
}: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text role="heading" variant="detail" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: SPACING.xs },
  label: { flexShrink: 1 },
});
