import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import type { OutputLog } from "@/dev/simulator/outputLog";
import { useTheme } from "@/hooks/useTheme";

export function OutputLogView({ log }: { log: OutputLog }): ReactNode {
  const { colors } = useTheme();
  const { entries } = useStore(log);
  return (
    <View role="log" style={[styles.log, { backgroundColor: colors.surface }]}>
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.length === 0 && (
          <Text variant="label" color="textSecondary">
            Speech, dongle writes and notifications are logged here.
          </Text>
        )}
        {entries.map(({ id, time, text }) => (
          <Text key={id} variant="label" isTabular>
            {`${format(time, "HH:mm:ss")}  ${text}`}
          </Text>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  log: { height: 140 },
  entries: { gap: SPACING.xs, padding: SPACING.lg },
});
