import { useState, type ReactNode } from "react";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import type { PositionedSensor } from "@/domain/vehicleSettings";
import { formatPosition } from "@/domain/positions";
import { joinDetails } from "@/domain/vehicleText";

interface BoundSensorSheetProps {
  sensor: PositionedSensor;
  isCoupled: boolean;
  onReplace: () => void;
  onRemove: () => Promise<void>;
  onClose: () => void;
}

/** The actions for a position that has a sensor. Open while mounted. */
export function BoundSensorSheet({
  sensor: { position, sensorId },
  isCoupled,
  onReplace,
  onRemove,
  onClose,
}: BoundSensorSheetProps): ReactNode {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (isConfirmingRemoval) {
    return (
      <ConfirmRequestSheet
        title={`Remove sensor ${sensorId}?`}
        message={`The tire at ${position} won't be monitored until you assign another sensor.`}
        confirmLabel="Remove"
        successMessage={`${sensorId} removed from ${position}`}
        variant="destructive"
        sendRequest={onRemove}
        onClose={onClose}
      >
        {isCoupled && <Notice variant="warn" message="A driver has this vehicle coupled now." />}
      </ConfirmRequestSheet>
    );
  }
  return (
    <Sheet isOpen title={`Sensor ${sensorId}`} onClose={onClose}>
      <Text color="textSecondary">{joinDetails(position, formatPosition(position))}</Text>
      <ListGroup>
        <ListRow icon="swap-horizontal" title="Replace sensor" hasChevron onPress={onReplace} />
        <ListRow
          icon="link-variant-off"
          iconTone="alarm"
          title="Remove sensor"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
