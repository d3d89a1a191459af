import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { SUMMARY_APPEARANCE } from "@/app/screens/driver/status/summaryAppearance";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TruckIllustration } from "@/components/TruckIllustration";
import { SPACING } from "@/constants/spacing";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function SummaryCard({ trailerCount }: { trailerCount: number }): ReactNode {
  const navigation = useDriverNavigation();
  const { tires } = useDriverServices().monitoring;
  const summary = useStoreValue(tires.store, (state) => state.summary);
  const { icon, color } = SUMMARY_APPEARANCE[summary.level];
  return (
    <Card>
      <TruckIllustration trailerCount={trailerCount} />
      <View accessible style={styles.summary}>
        <Icon name={icon} size={34} color={color} />
        <View style={styles.text}>
          <Text variant="sheetTitle" weight="bold">
            {summary.headline}
          </Text>
          <Text variant="detail" color="textSecondary">
            {summary.boundCount === 0
              ? "Ask your fleet admin to add them."
              : `${summary.reportingCount} of ${summary.boundCount} sensors reporting`}
          </Text>
        </View>
      </View>
      <Button
        label="Open Live Monitor"
        icon="gauge"
        onPress={() => navigation.navigate("Tabs", { screen: "Monitor" })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
