import { createContext, type PropsWithChildren, type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/Text";
import { TileSizeContext } from "@/components/TireMap/TileSizeContext";
import type { ColorName } from "@/constants/colors";

const MIN_FULL_SIZE_TILE_WIDTH = 72;

export const CaptionColorContext = createContext<ColorName>("textSecondary");

/** The second line of a tile, in the color of the tile's state. */
export function TileCaption({ children }: PropsWithChildren): ReactNode {
  const color = useContext(CaptionColorContext);
  const { width } = useContext(TileSizeContext);
  return (
    <Text
      variant="label"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.caption, width < MIN_FULL_SIZE_TILE_WIDTH && styles.narrow]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { lineHeight: 14, letterSpacing: -0.2 },
  narrow: { fontSize: 11 },
});
