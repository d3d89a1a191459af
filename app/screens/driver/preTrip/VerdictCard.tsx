import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SUMMARY_APPEARANCE } from "@/app/screens/driver/status/summaryAppearance";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { TONE_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import type { PreTripResult } from "@/domain/preTrip";
import { formatCount } from "@/domain/text";
import type { TireSummary } from "@/domain/tireSummary";
import { useTheme } from "@/hooks/useTheme";

const STATUS_APPEARANCE = {
  checking: { icon: SUMMARY_APPEARANCE.waiting.icon, fill: "surface", text: "text" },
  attention: { icon: SUMMARY_APPEARANCE.warn.icon, ...TONE_COLORS.warn },
  ready: { icon: SUMMARY_APPEARANCE.ok.icon, ...TONE_COLORS.ok },
} as const;

interface VerdictCardProps {
  result: PreTripResult;
  summary: TireSummary;
}

function formatVerdict({ status, problemCount }: PreTripResult): string {
  if (status === "attention") return `${formatCount(problemCount, "thing")} to check`;
  return status === "ready" ? "Ready to go" : "Checking tires";
}

export function VerdictCard({ result, summary }: VerdictCardProps): ReactNode {
  const { colors } = useTheme();
  const { icon, fill, text } = STATUS_APPEARANCE[result.status];
  return (
    <Card variant="filled" style={{ backgroundColor: colors[fill] }}>
      <View style={styles.verdict}>
        <Icon name={icon} size={40} color={text} />
        <View style={styles.text}>
          <Text role="heading" aria-live="polite" variant="title" color={text}>
            {formatVerdict(result)}
          </Text>
          <Text variant="detail" color={text}>
            {summary.reportingCount} of {summary.boundCount} sensors reporting
          </Text>
        </View>
      </View>
      {result.waitingCount > 0 && (
        <>
          <ProgressBar
            value={summary.reportingCount}
            max={summary.boundCount}
            accessibilityLabel="Sensors reporting"
          />
          <Text variant="detail" color="textSecondary">
            Parked sensors can take a few minutes.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
