import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { BackendErrorCode } from "@/services/ports/backendError";

interface SaveFooterProps {
  isNewVehicle: boolean;
  isBusy: boolean;
  errorCode: BackendErrorCode | null;
  onDismissError: () => void;
  onSave: () => void;
}

export function SaveFooter({
  isNewVehicle,
  isBusy,
  errorCode,
  onDismissError,
  onSave,
}: SaveFooterProps): ReactNode {
  return (
    <>
      {errorCode && (
        <Notice
          variant="error"
          title="Not saved"
          message={ERROR_MESSAGES[errorCode]}
          onDismiss={onDismissError}
        />
      )}
      <Button
        label={isNewVehicle ? "Save and assign sensors" : "Save changes"}
        isBusy={isBusy}
        onPress={onSave}
      />
    </>
  );
}
