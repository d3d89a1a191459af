import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "primary" | "destructive";
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  variant = "primary",
  isBusy,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} isBusy={isBusy} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Notice variant="error" message={error} /> : null}
      <Button label={confirmLabel} variant={variant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="neutral" isDisabled={isBusy} onPress={onClose} />
    </Sheet>
  );
}
