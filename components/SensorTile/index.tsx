import { type ReactNode, useContext } from "react";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type TileAppearance, TileFrame } from "@/components/TileFrame";
import { fitFontSize } from "@/components/TileFrame/fitFontSize";
import { TileSizeContext } from "@/components/TireMap/TileSizeContext";
import { TYPE_SCALE } from "@/constants/typography";
import type { Position } from "@/domain/model";
import { formatPosition } from "@/domain/positions";

const BOUND_APPEARANCE: TileAppearance = { fill: "background", border: "border" };
const EMPTY_APPEARANCE: TileAppearance = {
  fill: "background",
  border: "textSecondary",
  borderStyle: "dashed",
};
const SELECTED_APPEARANCE: TileAppearance = { fill: "brandTint", border: "brand", borderWidth: 2 };

interface SensorTileProps {
  position: Position;
  sensorId: string | null | undefined;
  emptyIcon?: "plus" | "minus";
  isSelected?: boolean;
  /** For example "FROM" or "TO". */
  flag?: string;
  onPress?: () => void;
}

export function SensorTile({
  position,
  sensorId,
  emptyIcon = "plus",
  isSelected = false,
  flag,
  onPress,
}: SensorTileProps): ReactNode {
  const { width } = useContext(TileSizeContext);
  const unselectedAppearance = sensorId ? BOUND_APPEARANCE : EMPTY_APPEARANCE;
  const labelParts = [
    formatPosition(position),
    sensorId ? `sensor ${sensorId}` : "no sensor",
    flag,
  ];
  return (
    <TileFrame
      appearance={isSelected ? SELECTED_APPEARANCE : unselectedAppearance}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      flag={flag}
      isSelected={isSelected}
      onPress={onPress}
      testID={`sensor-tile-${position}`}
    >
      {sensorId ? (
        <Text
          variant="detail"
          weight="bold"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: fitFontSize(sensorId, width, TYPE_SCALE.detail.fontSize) }}
        >
          {sensorId}
        </Text>
      ) : (
        <Icon name={emptyIcon} size={20} color="textSecondary" />
      )}
      <Text variant="label" color={isSelected ? "brand" : "textSecondary"} allowFontScaling={false}>
        {position}
      </Text>
    </TileFrame>
  );
}
