import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasOpenAlarm } from "@/hooks/useDriverState";
import { DriverAlarmBanner } from "./DriverAlarmBanner";

/** Puts the alarm banner below a stack screen. While it shows, it takes over the bottom inset. */
export function AlarmBannerLayout({ children }: PropsWithChildren): ReactNode {
  const hasAlarm = useHasOpenAlarm();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layout, hasAlarm && { paddingBottom: insets.bottom }]}>
      <SafeAreaInsetsContext value={hasAlarm ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      <DriverAlarmBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
