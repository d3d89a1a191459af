import { useState, type ReactNode } from "react";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";

interface VehicleActionsProps {
  unitNumber: string;
  isCoupled: boolean;
  onDuplicate: () => void;
  onDelete: () => Promise<void>;
}

export function VehicleActions({
  unitNumber,
  isCoupled,
  onDuplicate,
  onDelete,
}: VehicleActionsProps): ReactNode {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <>
      <SectionLabel label="Manage" />
      <ListGroup>
        <ListRow
          icon="content-copy"
          title="Duplicate"
          subtitle="Copies the layout and limits"
          hasChevron
          onPress={onDuplicate}
        />
        <ListRow
          icon="trash-can-outline"
          iconTone="alarm"
          title="Delete vehicle"
          subtitle={isCoupled ? "Not while a driver has it coupled" : "Releases its sensors"}
          isDisabled={isCoupled}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      {isDeleteSheetOpen && (
        <ConfirmRequestSheet
          title={`Delete ${unitNumber}?`}
          message="Its sensors and unit number can be used again, and its past alarms are kept. This can't be undone."
          confirmLabel="Delete"
          variant="destructive"
          successMessage={`${unitNumber} deleted`}
          sendRequest={onDelete}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
