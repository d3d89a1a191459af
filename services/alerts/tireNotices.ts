import { hasAdvisory, hasNoSignal } from "@/domain/tireSummary";
import { formatPressureLossLine } from "@/domain/voiceLines";
import type { UserContext } from "@/services/createCoreServices";
import { listSnapshots, type TireChange, type TireStores } from "@/services/monitor/TireStores";
import { announceNotice } from "./notices";

function reportPressureLoss(context: UserContext, { previous, current }: TireChange): void {
  if (hasAdvisory(previous, "pressureLoss") || !hasAdvisory(current, "pressureLoss")) return;
  announceNotice(context, {
    id: `pressure-loss-${current.sensorId}`,
    title: `A tire on ${current.unitNumber} is losing air`,
    text: formatPressureLossLine(current),
  });
}

function getSignalLossId(vehicleId: string): string {
  return `no-signal-${vehicleId}`;
}

/** A scan can end without an error, and a unit whose tires are all stale is the only symptom. */
function reportSignalLoss(
  context: UserContext,
  tires: TireStores,
  { previous, current }: TireChange,
): void {
  if (hasNoSignal(previous) === hasNoSignal(current)) return;
  const { notifier } = context.adapters;
  const id = getSignalLossId(current.vehicleId);
  if (!hasNoSignal(current)) return notifier.cancelNotification(id);

  const unit = tires.store.getState().units[current.unitIndex];
  if (!unit || context.device.getState().isForeground) return;
  if (!listSnapshots(unit).every((tire) => tire.state === "unbound" || hasNoSignal(tire))) return;
  const title = `No signal from ${current.unitNumber}`;
  notifier.notify(title, "None of its tires has reported for 10 minutes.", { id, kind: "silent" });
}

/** Tells the driver about a tire that is losing air and a unit that has stopped reporting. */
export function connectTireNotices(context: UserContext, tires: TireStores): void {
  tires.statusChanges.subscribe((change) => {
    reportPressureLoss(context, change);
    reportSignalLoss(context, tires, change);
  });
  tires.store.subscribe(({ units }, previous) => {
    for (const { vehicle } of previous.units) {
      if (units.some((unit) => unit.vehicle.id === vehicle.id)) continue;
      context.adapters.notifier.cancelNotification(getSignalLossId(vehicle.id));
    }
  });
}
