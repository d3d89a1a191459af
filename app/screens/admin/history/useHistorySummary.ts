import { useCallback } from "react";
import type { Alarm, RotationLog } from "@/domain/model";
import { useListQuery, type WatchItems } from "@/hooks/useListQuery";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { countItems, formatLimitedCount } from "@/services/oversight/limitedCount";

/** Bounds the documents that opening a tire map reads. */
const COUNT_LIMIT = 10;

function useCountLabel<Item>(singular: string, watchItems: WatchItems<Item>): string | undefined {
  const query = useListQuery(`${singular} count`, watchItems, COUNT_LIMIT);
  const items = useStoreValue(query.store, ({ value }) => value);
  return items && formatLimitedCount(countItems(items, COUNT_LIMIT), singular);
}

/** Returns text such as "10+ alarms, 1 rotation", or undefined until the server has answered. */
export function useHistorySummary(vehicleId: string): string | undefined {
  const { adminRepository, fleetRepository } = useAdminServices();
  const watchAlarms = useCallback<WatchItems<Alarm>>(
    (limit, observer) => fleetRepository.watchAlarms({ vehicleId }, limit, observer),
    [fleetRepository, vehicleId],
  );
  const watchRotations = useCallback<WatchItems<RotationLog>>(
    (limit, observer) => adminRepository.watchRotations(vehicleId, limit, observer),
    [adminRepository, vehicleId],
  );
  const alarmLabel = useCountLabel("alarm", watchAlarms);
  const rotationLabel = useCountLabel("rotation", watchRotations);
  return alarmLabel && rotationLabel && `${alarmLabel}, ${rotationLabel}`;
}
