import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

export const CELL_PADDING = { paddingHorizontal: 14, paddingVertical: 11 } as const;

export interface ListCellProps extends ViewProps {
  /** Set `isFirst` and `isLast` in a virtualized list, and omit both inside a ListGroup. */
  isFirst?: boolean;
  isLast?: boolean;
  isSelected?: boolean;
}

/** The frame of one list row, for any content. */
export function ListCell({
  isFirst,
  isLast,
  isSelected,
  style,
  ...viewProps
}: ListCellProps): ReactNode {
  const { colors } = useTheme();
  const hasSideBorders = isFirst !== undefined || isLast !== undefined;
  return (
    <View
      style={[
        styles.cell,
        { borderColor: colors.border, borderTopColor: isFirst ? colors.border : colors.divider },
        hasSideBorders && styles.sideBorders,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && { backgroundColor: colors.brandTint },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    ...CELL_PADDING,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
  },
  sideBorders: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
