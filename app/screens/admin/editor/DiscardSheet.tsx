import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";

interface DiscardSheetProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      variant="destructive"
      {...props}
    />
  );
}
