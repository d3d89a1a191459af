import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { SkeletonList } from "@/components/SkeletonList";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { BackendErrorCode } from "@/services/ports/backendError";

interface QueryPlaceholderProps {
  /** What is being loaded, in lower case: "vehicles". */
  subject: string;
  errorCode: BackendErrorCode | null;
  onRetry: () => void;
}

/** Shown instead of a list that has no result yet: a skeleton, or the failure with a retry. */
export function QueryPlaceholder({
  subject,
  errorCode,
  onRetry,
}: QueryPlaceholderProps): ReactNode {
  if (!errorCode) return <SkeletonList accessibilityLabel={`Loading ${subject}`} />;
  return (
    <EmptyState
      illustration={errorCode === "unavailable" ? "offline" : "error"}
      title={`Could not load ${subject}`}
      message={ERROR_MESSAGES[errorCode]}
      action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
    />
  );
}
