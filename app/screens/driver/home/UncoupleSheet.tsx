import type { ReactNode } from "react";
import { OpenAlarmNotice } from "@/app/screens/driver/coupling/OpenAlarmNotice";
import { Sheet } from "@/components/Sheet";
import { SlideToConfirm } from "@/components/SlideToConfirm";
import { Text } from "@/components/Text";
import { formatList } from "@/domain/text";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { CurrentCoupling } from "@/services/storage/storageSchema";

interface UncoupleSheetProps {
  current: CurrentCoupling;
  isOpen: boolean;
  onClose: () => void;
}

function describeOutcome({ status, units }: CurrentCoupling, isOnline: boolean): string {
  const unitNumbers = formatList(units.map(({ vehicle }) => vehicle.unitNumber));
  if (status === "rejected") return `Tire alerts stop for ${unitNumbers}.`;
  const verb = units.length === 1 ? "becomes" : "become";
  const condition = isOnline ? "" : " once you're back online";
  return `Tire alerts stop, and ${unitNumbers} ${verb} available to other drivers${condition}.`;
}

export function UncoupleSheet({ current, isOpen, onClose }: UncoupleSheetProps): ReactNode {
  const { coupling, device } = useDriverServices();
  const isOnline = useStoreValue(device, (state) => state.isOnline);
  return (
    <Sheet isOpen={isOpen} title="End your shift?" onClose={onClose}>
      <Text color="textSecondary">{describeOutcome(current, isOnline)}</Text>
      <OpenAlarmNotice />
      <SlideToConfirm label="Slide to uncouple" onConfirm={() => coupling.uncoupleUnits()} />
    </Sheet>
  );
}
