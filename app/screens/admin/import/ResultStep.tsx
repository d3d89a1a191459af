import type { ComponentProps, ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import type { ImportPlan } from "@/domain/csv/planImport";
import { formatCount } from "@/domain/text";
import type { ImportProgress } from "@/services/transfer/ImportRun";
import { AddedCounts } from "./AddedCounts";
import { ImportHeader } from "./ImportHeader";
import { ImportRowList } from "./ImportRowList";
import { listOmittedRows } from "./importRows";

type Outcome = "finished" | "refused" | "stopped" | "offline" | "throttled";

const OUTCOME_HEADINGS: Record<Outcome, ComponentProps<typeof EmptyState>> = {
  finished: {
    illustration: "importFinished",
    title: "Import finished",
    message: "Drivers can couple these vehicles now.",
  },
  refused: {
    illustration: "importIncomplete",
    title: "Some rows were left out",
    message: "Fix them and import the file again. Only what is missing will be added.",
  },
  stopped: {
    illustration: "importIncomplete",
    title: "Import stopped",
    message: "What was added stays. Continue to add only what is missing.",
  },
  offline: {
    illustration: "offline",
    title: "Import interrupted",
    message: "The connection was lost. Once you're online, continue to add only what is missing.",
  },
  throttled: {
    illustration: "error",
    title: "Import interrupted",
    message: "The server is at its usage limit. Continue later to add only what is missing.",
  },
};

interface ResultStepProps {
  plan: ImportPlan;
  progress: ImportProgress;
  onResume: () => void;
}

function getOutcome(plan: ImportPlan, progress: ImportProgress): Outcome {
  if (progress.interruptionCode === "unavailable") return "offline";
  if (progress.interruptionCode) return "throttled";
  if (progress.finishedTaskCount < progress.taskCount) return "stopped";
  return plan.errors.length + progress.refusals.length > 0 ? "refused" : "finished";
}

export function ResultStep({ plan, progress, onResume }: ResultStepProps): ReactNode {
  const navigation = useAdminNavigation();
  const omittedRows = listOmittedRows(plan.errors, progress.refusals);
  const footer =
    progress.finishedTaskCount < progress.taskCount ? (
      <Button label="Continue import" onPress={onResume} />
    ) : (
      <Button label="Done" onPress={() => navigation.goBack()} />
    );
  return (
    <Screen header={<ImportHeader />} footer={footer} isScrollable={false} isPadded={false}>
      <ImportRowList rows={omittedRows}>
        <EmptyState {...OUTCOME_HEADINGS[getOutcome(plan, progress)]} />
        <AddedCounts plan={plan} progress={progress} />
        {omittedRows.length > 0 && (
          <SectionLabel label={`${formatCount(omittedRows.length, "row")} left out`} />
        )}
      </ImportRowList>
    </Screen>
  );
}
