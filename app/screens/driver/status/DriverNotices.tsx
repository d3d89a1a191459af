import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { BackgroundNotice } from "./BackgroundNotice";
import { CouplingNotice } from "./CouplingNotice";
import { MonitoringNotices } from "./MonitoringNotices";
import { SyncNotices } from "./SyncNotices";

/** Every condition that limits monitoring or syncing. They scroll instead of hiding the tires. */
export function DriverNotices(): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.notices}
    >
      <MonitoringNotices />
      <CouplingNotice />
      <BackgroundNotice />
      <SyncNotices />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, maxHeight: 170 },
  notices: { gap: 1 },
});
