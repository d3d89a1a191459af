import { createContext, useContext, type PropsWithChildren, type ReactNode } from "react";
import { TileCaption } from "@/components/TireTile/TileCaption";
import { formatAge } from "@/domain/dateText";
import { formatTemperatureValue } from "@/domain/measurements";
import type { Reading, TempUnit } from "@/domain/model";
import { useNow } from "@/hooks/useNow";

const NowContext = createContext(0);

/** Renders each ReadingCaption below it, and nothing else, once a second. */
export function CaptionClock({ children }: PropsWithChildren): ReactNode {
  return <NowContext value={useNow(1000)}>{children}</NowContext>;
}

export function ReadingCaption({
  reading,
  tempUnit,
}: {
  reading: Reading;
  tempUnit: TempUnit;
}): ReactNode {
  const age = formatAge(useContext(NowContext) - reading.at);
  return (
    <TileCaption>{`${formatTemperatureValue(reading.tempC, tempUnit)}° · ${age}`}</TileCaption>
  );
}
