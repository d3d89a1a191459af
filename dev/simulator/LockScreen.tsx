import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import type { FakePhone } from "@/dev/fakes/FakePhone";
import { useTheme } from "@/hooks/useTheme";

/** Covers the app while it is in the background, and lists its notifications. */
export function LockScreen({ phone }: { phone: FakePhone }): ReactNode {
  const { colors } = useTheme();
  const isForeground = useStore(phone.store, (state) => state.isForeground);
  const { visibleNotifications } = useStore(phone.notifier.store);
  if (isForeground) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: colors.surface }]}>
      <Text variant="title" align="center">
        Screen off
      </Text>
      <Text color="textSecondary" align="center">
        Haulgauge is in the background.
      </Text>
      <ScrollView contentContainerStyle={styles.notifications}>
        {visibleNotifications.map(({ id = "", kind, title, body }) => (
          <Notice
            key={id}
            variant={kind === "alarm" ? "error" : "info"}
            title={title}
            message={body}
            actions={
              kind === "alarm"
                ? [{ label: "Acknowledge", onPress: () => phone.notifier.pressAcknowledge(id) }]
                : undefined
            }
            onDismiss={() => phone.notifier.cancelNotification(id)}
          />
        ))}
      </ScrollView>
      <Button label="Open Haulgauge" onPress={() => phone.store.setState({ isForeground: true })} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 64 },
  notifications: { gap: SPACING.sm },
});
