import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { getRecordId } from "@/services/sync/QueueStorage";
import { RefusalNotice } from "./RefusalNotice";

export function SyncNotices(): ReactNode {
  const { localStore, refusalLog, session } = useDriverServices();
  const refusals = useStoreValue(refusalLog.store, (state) => state.refusals);
  const isExpired = useStoreValue(session.store, (state) => state.authStatus === "expired");
  const hasWriteError = useStoreValue(localStore.store, (state) => state.hasWriteError);
  return (
    <>
      {refusals.map((refusal) => (
        <RefusalNotice key={getRecordId(refusal.operation)} refusal={refusal} />
      ))}
      {isExpired && (
        <NoticeStrip
          variant="warn"
          message="When you are parked, sign out and in again so that your records can sync."
        />
      )}
      {hasWriteError && (
        <NoticeStrip
          variant="warn"
          message="Haulgauge cannot save on this phone. Free up some storage. Alerts still work."
        />
      )}
    </>
  );
}
