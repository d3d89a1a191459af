import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { formatCount } from "@/domain/text";

interface ReleaseNoticeProps {
  sensorCount: number;
  isCoupled: boolean;
}

/** Warns, before saving, that the edited layout removes bound positions. */
export function ReleaseNotice({ sensorCount, isCoupled }: ReleaseNoticeProps): ReactNode {
  if (sensorCount === 0) return null;
  const sensorsText = formatCount(sensorCount, "sensor");
  return isCoupled ? (
    <Notice
      variant="error"
      message={`This layout drops ${sensorsText}, so it can't be saved while the vehicle is coupled.`}
    />
  ) : (
    <Notice variant="warn" message={`Saving this layout releases ${sensorsText}.`} />
  );
}
