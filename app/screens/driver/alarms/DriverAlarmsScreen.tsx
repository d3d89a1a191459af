import type { ReactNode } from "react";
import { SectionList, StyleSheet } from "react-native";
import { ConnectionBadge } from "@/app/screens/driver/status/ConnectionBadge";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { getRowEdges } from "@/components/ListCell/rowEdges";
import { NoticeStrip } from "@/components/NoticeStrip";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { SPACING } from "@/constants/spacing";
import { useWallTime } from "@/hooks/useNow";
import { useDriverServices } from "@/hooks/useServices";
import { DriverAlarmRow } from "./DriverAlarmRow";
import { useDriverAlarms } from "./useDriverAlarms";

function NoAlarms(): ReactNode {
  const { alertPlayer } = useDriverServices();
  return (
    <EmptyState
      illustration="noAlarms"
      title="No alarms"
      message="If a tire leaves its limits, you will hear it and find it here."
      action={{
        label: "Play a test alert",
        variant: "outlined",
        icon: "play-circle-outline",
        onPress: () => alertPlayer.playTestAlert(),
      }}
    />
  );
}

export function DriverAlarmsScreen(): ReactNode {
  const now = useWallTime();
  const { openAlarms, pastAlarms, queuedIds, query } = useDriverAlarms();
  const sections = [
    { key: "Open", data: openAlarms },
    { key: "Past", data: pastAlarms },
  ].filter((section) => section.data.length > 0);

  return (
    <Screen
      header={<Header title="Alarms" left={<ConnectionBadge />} />}
      isScrollable={false}
      isPadded={false}
    >
      {query.errorCode && sections.length > 0 && (
        <NoticeStrip
          icon="cloud-off-outline"
          message="Older alarms may be missing."
          action={{ label: "Try again", onPress: query.refreshItems }}
        />
      )}
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        refreshing={query.isRefreshing}
        onRefresh={query.refreshItems}
        onEndReached={query.loadNextPage}
        renderSectionHeader={({ section }) => (
          <SectionLabel label={section.key} style={styles.sectionLabel} />
        )}
        renderItem={({ item, index, section }) => (
          <DriverAlarmRow
            alarm={item}
            now={now}
            isOpen={section.key === "Open"}
            isQueued={queuedIds.has(item.id)}
            {...getRowEdges(index, section.data.length)}
          />
        )}
        ListEmptyComponent={
          query.items ? (
            <NoAlarms />
          ) : (
            <QueryPlaceholder
              subject="past alarms"
              errorCode={query.errorCode}
              onRetry={query.refreshItems}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  sectionLabel: { marginTop: SPACING.md, marginBottom: SPACING.sm },
});
