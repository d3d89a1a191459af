import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { showToast } from "@/components/Toast";
import { getErrorMessage } from "@/constants/errorMessages";
import { useServices } from "@/hooks/useServices";

interface ConfirmRequestSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  variant?: "primary" | "destructive";
  sendRequest: () => Promise<void>;
  onClose: () => void;
}

/** Asks before `sendRequest`, and stays open with the cause if it fails. Open while mounted. */
export function ConfirmRequestSheet({
  successMessage,
  sendRequest,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactNode {
  const { logger } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmRequest(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await sendRequest();
      showToast(successMessage);
      sheetProps.onClose();
    } catch (error) {
      logger.logError(`Request "${sheetProps.confirmLabel}" failed`, error);
      setErrorMessage(getErrorMessage(error));
      setIsBusy(false);
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isBusy={isBusy}
      error={errorMessage}
      onConfirm={() => void confirmRequest()}
      {...sheetProps}
    />
  );
}
