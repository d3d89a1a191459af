import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { TestAlertResult } from "./useAlertFindings";

interface TestAlertButtonProps {
  onResult: (result: TestAlertResult) => void;
}

/** Asks the driver for the result, because the app cannot detect a muted or rerouted speaker. */
export function TestAlertButton({ onResult }: TestAlertButtonProps): ReactNode {
  const { dongle } = useDriverServices();
  const hasDongle = useStoreValue(dongle.store, (state) => state.status === "connected");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function playTestAlert(): void {
    dongle.playTestTone();
    setIsSheetOpen(true);
  }

  function reportResult(result: TestAlertResult): void {
    setIsSheetOpen(false);
    onResult(result);
  }

  return (
    <>
      <Button label="Play a test alert" icon="play-circle-outline" onPress={playTestAlert} />
      <Sheet isOpen={isSheetOpen} title="Did you hear it?" onClose={() => setIsSheetOpen(false)}>
        <Text color="textSecondary">
          The test plays on your phone{hasDongle ? " and your dongle" : ""}. It should be loud
          enough to hear over the engine.
        </Text>
        <Button label="I heard it" onPress={() => reportResult("heard")} />
        <Button
          label="I did not hear it"
          variant="neutral"
          onPress={() => reportResult("notHeard")}
        />
      </Sheet>
    </>
  );
}
