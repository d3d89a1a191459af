import type { PropsWithChildren, ReactNode } from "react";
import { IconTile } from "@/components/IconTile";
import type { Position } from "@/domain/model";
import { formatTireName } from "./formatTireName";
import { InstructionCard } from "./InstructionCard";

/** `children` is the ID field, placed first so that the keyboard never covers it. */
export function ManualTab({
  position,
  children,
}: PropsWithChildren<{ position: Position }>): ReactNode {
  return (
    <>
      {children}
      <InstructionCard
        leading={<IconTile icon="keyboard-outline" />}
        title="Type the printed ID"
        message={`Read it from the sensor on ${formatTireName(position)}. It uses only 0–9 and A–F.`}
      />
    </>
  );
}
