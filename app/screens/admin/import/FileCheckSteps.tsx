import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import type { BackendErrorCode } from "@/services/ports/backendError";
import { ImportHeader } from "./ImportHeader";

export function CheckingStep(): ReactNode {
  return (
    <Screen header={<ImportHeader />}>
      <Notice
        icon="file-search-outline"
        title="Checking your file"
        message="Comparing every row with your fleet. Nothing is added yet."
      />
      <SkeletonList accessibilityLabel="Checking your file" />
    </Screen>
  );
}

interface FileRefusedStepProps {
  message: string;
  onChooseFile: () => void;
}

export function FileRefusedStep({ message, onChooseFile }: FileRefusedStepProps): ReactNode {
  return (
    <Screen header={<ImportHeader />}>
      <EmptyState
        illustration="fileRefused"
        title="Could not use this file"
        message={message}
        action={{ label: "Choose another file", onPress: onChooseFile }}
      />
    </Screen>
  );
}

interface CheckFailedStepProps {
  errorCode: BackendErrorCode;
  onRetry: () => void;
}

export function CheckFailedStep({ errorCode, onRetry }: CheckFailedStepProps): ReactNode {
  return (
    <Screen header={<ImportHeader />}>
      <QueryPlaceholder subject="your fleet" errorCode={errorCode} onRetry={onRetry} />
    </Screen>
  );
}
