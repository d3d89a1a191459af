import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { SUMMARY_APPEARANCE } from "@/app/screens/driver/status/summaryAppearance";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { useTheme } from "@/hooks/useTheme";

export function SummaryBar(): ReactNode {
  const { colors } = useTheme();
  const navigation = useDriverNavigation();
  const summary = useStoreValue(
    useDriverServices().monitoring.tires.store,
    (state) => state.summary,
  );
  const { icon, color } = SUMMARY_APPEARANCE[summary.level];
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="detail"
        weight="semibold"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.headline}
      >
        {summary.headline}
      </Text>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {`${summary.reportingCount} of ${summary.boundCount} reporting`}
      </Text>
      <View style={styles.rotateButton}>
        <IconButton
          icon="swap-horizontal-circle-outline"
          color="brand"
          accessibilityLabel="Rotate tires"
          onPress={() => navigation.navigate("Rotation")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  headline: { flex: 1 },
  rotateButton: { marginLeft: -SPACING.sm },
});
