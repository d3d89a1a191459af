import type { ReactNode } from "react";
import { SliderRow } from "@/components/Form/SliderRow";
import { NoticeStrip } from "@/components/NoticeStrip";
import { usePrefs } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";

export function VolumeRow(): ReactNode {
  const { prefs } = useServices();
  const { volume } = usePrefs();
  return (
    <>
      <SliderRow
        label="Volume"
        value={volume}
        onChange={(value) => prefs.updatePrefs({ volume: value })}
      />
      {volume === 0 && (
        <NoticeStrip variant="warn" icon="volume-off" message="This phone will not sound alerts." />
      )}
    </>
  );
}
