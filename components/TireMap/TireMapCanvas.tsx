import { Fragment, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";
import type { Position } from "@/domain/model";
import { Chassis } from "./Chassis";
import type { TireMapLayout, TireMapUnit } from "./layout";
import { TileSizeContext } from "./TileSizeContext";
import { UnitLabel } from "./UnitLabel";

export type RenderTire<Unit> = (position: Position, unit: Unit) => ReactNode;

interface TireMapCanvasProps<Unit> {
  layout: TireMapLayout<Unit>;
  renderTire: RenderTire<Unit>;
}

export function TireMapCanvas<Unit extends TireMapUnit>({
  layout,
  renderTire,
}: TireMapCanvasProps<Unit>): ReactNode {
  const { width, height, units } = layout;
  const { width: tileWidth, height: tileHeight } = layout.tileSize;
  const tileSize = useMemo(
    () => ({ width: tileWidth, height: tileHeight }),
    [tileWidth, tileHeight],
  );
  return (
    <View style={[styles.canvas, { width, height }]}>
      <View aria-hidden>
        <Svg width={width} height={height}>
          <G transform={`translate(${width / 2} 0)`}>
            {units.map((unitLayout) => (
              <Chassis key={unitLayout.unit.id} layout={unitLayout} tileHeight={tileHeight} />
            ))}
          </G>
        </Svg>
      </View>
      <TileSizeContext value={tileSize}>
        {units.map((unitLayout) => (
          <Fragment key={unitLayout.unit.id}>
            <UnitLabel layout={unitLayout} />
            {unitLayout.axles.flatMap(({ y, tires }) =>
              tires.map(({ position, x }) => (
                <View key={position} style={[styles.tire, { left: x, top: y }]}>
                  {renderTire(position, unitLayout.unit)}
                </View>
              )),
            )}
          </Fragment>
        ))}
      </TileSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: "center" },
  tire: { position: "absolute" },
});
