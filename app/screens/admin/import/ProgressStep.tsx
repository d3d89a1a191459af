import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLeavePrompt } from "@/app/screens/admin/shared/useLeavePrompt";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import type { ImportPlan } from "@/domain/csv/planImport";
import { useStoreState } from "@/hooks/useStoreValue";
import type { ImportRun } from "@/services/transfer/ImportRun";
import { AddedCounts } from "./AddedCounts";
import { ImportHeader } from "./ImportHeader";

export function ProgressStep({ plan, run }: { plan: ImportPlan; run: ImportRun }): ReactNode {
  const progress = useStoreState(run.store);
  const leavePrompt = useLeavePrompt(true);
  useKeepAwake("import", { suppressDeactivateWarnings: true });

  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <Button
          label={progress.isStopRequested ? "Stopping…" : "Stop"}
          variant="neutral"
          isBusy={progress.isStopRequested}
          onPress={() => run.requestStop()}
        />
      }
    >
      <EmptyState
        illustration="fileImport"
        title="Adding to your fleet"
        message="Keep Haulgauge open. The screen stays on until this is done."
        style={styles.heading}
      />
      <ProgressBar
        value={progress.finishedTaskCount}
        max={progress.taskCount}
        accessibilityLabel="Import progress"
      />
      <AddedCounts plan={plan} progress={progress} />
      <ConfirmSheet
        isOpen={leavePrompt.isOpen}
        title="Stop the import?"
        message="What has been added stays. Import the same file later to add the rest."
        confirmLabel="Stop and leave"
        cancelLabel="Keep importing"
        variant="destructive"
        onConfirm={leavePrompt.confirmLeave}
        onClose={leavePrompt.closePrompt}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0 },
});
