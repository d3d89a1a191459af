import { type ReactNode, useContext } from "react";
import { Text } from "@/components/Text";
import { type TileAppearance, TileFrame } from "@/components/TileFrame";
import { fitFontSize } from "@/components/TileFrame/fitFontSize";
import { TileSizeContext } from "@/components/TireMap/TileSizeContext";
import type { ColorName } from "@/constants/colors";
import type { TireState } from "@/domain/model";
import { CaptionColorContext } from "./TileCaption";

const FONT_SIZE_PER_TILE_HEIGHT = 0.45;
const OPEN_ALARM_BORDER = { border: "alarmFill", borderWidth: 3 } as const;

const STATE_APPEARANCES: Record<
  TireState["state"],
  TileAppearance & { value: ColorName; caption: ColorName }
> = {
  ok: { fill: "okTint", border: "okBorder", value: "text", caption: "okText" },
  warn: { fill: "warnFill", border: "warnFill", value: "onWarnFill", caption: "onWarnFill" },
  alarm: { fill: "alarmFill", border: "alarmFill", value: "onAlarmFill", caption: "onAlarmFill" },
  stale: { fill: "surface", border: "border", value: "textSecondary", caption: "textSecondary" },
  unbound: {
    fill: "background",
    border: "textSecondary",
    borderStyle: "dashed",
    value: "textSecondary",
    caption: "textSecondary",
  },
};

interface TireTileProps {
  state: TireState["state"];
  /** The formatted pressure, or null if there is no reading. */
  value: string | null;
  /** An element that renders a TileCaption, so that it can update without the tile. */
  caption: ReactNode;
  accessibilityLabel: string;
  /** The state in words, such as "LOW". */
  flag?: string;
  /** Shown only if there is no `flag`. */
  advisoryFlag?: string;
  hasOpenAlarm?: boolean;
  onPress?: () => void;
}

export function TireTile({
  state,
  value,
  caption,
  flag,
  advisoryFlag,
  hasOpenAlarm = false,
  ...frameProps
}: TireTileProps): ReactNode {
  const { width, height } = useContext(TileSizeContext);
  const appearance = STATE_APPEARANCES[state];
  const valueText = value ?? "–";
  const fontSize = fitFontSize(valueText, width, height * FONT_SIZE_PER_TILE_HEIGHT);
  return (
    <TileFrame
      appearance={hasOpenAlarm ? { ...appearance, ...OPEN_ALARM_BORDER } : appearance}
      flag={flag ?? advisoryFlag}
      isFlagAdvisory={!flag}
      {...frameProps}
    >
      <Text
        variant="reading"
        color={appearance.value}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {valueText}
      </Text>
      <CaptionColorContext value={appearance.caption}>{caption}</CaptionColorContext>
    </TileFrame>
  );
}
