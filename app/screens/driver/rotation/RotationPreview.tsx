import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { Position } from "@/domain/model";
import { formatSide, parsePosition } from "@/domain/positions";

interface RotationPreviewProps {
  fromPosition: Position;
  toPosition: Position;
  /** True if `toPosition` is empty, so that no sensor moves back. */
  isMove: boolean;
}

function PositionLabel({ position }: { position: Position }): ReactNode {
  return (
    <View style={styles.position}>
      <Text weight="semibold">{`Axle ${parsePosition(position).axleIndex}`}</Text>
      <Text variant="detail" color="textSecondary">
        {formatSide(position)}
      </Text>
    </View>
  );
}

export function RotationPreview({
  fromPosition,
  toPosition,
  isMove,
}: RotationPreviewProps): ReactNode {
  return (
    <Card accessible variant="filled" style={styles.preview}>
      <PositionLabel position={fromPosition} />
      <Icon name={isMove ? "arrow-right" : "swap-horizontal"} size={28} color="brand" />
      <PositionLabel position={toPosition} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center" },
  position: { flex: 1, alignItems: "center" },
});
