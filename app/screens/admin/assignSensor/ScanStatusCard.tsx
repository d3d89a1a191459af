import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { CountdownRing } from "@/components/CountdownRing";
import {
  SCAN_DURATION_SECONDS,
  type DiscoveredSensor,
} from "@/services/autoLearn/AutoLearnSession";
import { formatTireName } from "./formatTireName";
import { InstructionCard } from "./InstructionCard";
import type { SelectionTabProps } from "./sensorSelection";

interface ScanStatusCardProps extends SelectionTabProps {
  remainingSeconds: number;
  /** Offered here because its row can be far down a long list. */
  risenSensor: DiscoveredSensor | undefined;
  onRestart: () => void;
}

export function ScanStatusCard({
  position,
  remainingSeconds,
  risenSensor,
  selectedId,
  onSelect,
  onRestart,
}: ScanStatusCardProps): ReactNode {
  const countdown = remainingSeconds > 0 && (
    <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={SCAN_DURATION_SECONDS} />
  );
  const riseCard = risenSensor && !selectedId && (
    <InstructionCard
      leading={countdown}
      title={risenSensor.sensorId}
      message="Its pressure just went up."
    >
      <Button
        label="Select"
        accessibilityLabel={`Select ${risenSensor.sensorId}`}
        variant="outlined"
        size="compact"
        onPress={() => onSelect(risenSensor.sensorId)}
      />
    </InstructionCard>
  );

  if (remainingSeconds === 0) {
    return (
      <>
        <InstructionCard title="Scan finished" message="Not listed? Remount the sensor to wake it.">
          <Button label="Scan again" variant="outlined" size="compact" onPress={onRestart} />
        </InstructionCard>
        {riseCard}
      </>
    );
  }
  if (riseCard) return riseCard;
  return (
    <InstructionCard
      leading={countdown}
      title="Listening for sensors"
      message={`Add air to ${formatTireName(position)}. Its sensor lights up below.`}
    />
  );
}
