import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import type { Vehicle } from "@/domain/model";
import { formatTireCount, joinDetails } from "@/domain/vehicleText";

interface SelectionSummaryProps {
  /** From front to rear. */
  vehicles: readonly Vehicle[];
  isDisabled: boolean;
  onRemoveTrailer: (vehicleId: string) => void;
}

export function SelectionSummary({
  vehicles,
  isDisabled,
  onRemoveTrailer,
}: SelectionSummaryProps): ReactNode {
  const [tractor, ...trailers] = vehicles;
  const tireCountText = formatTireCount({ axles: vehicles.flatMap(({ axles }) => axles) });
  return (
    <View style={styles.summary}>
      <View style={styles.units}>
        {tractor && <Badge label={tractor.unitNumber} tone="brand" />}
        {trailers.map(({ id, unitNumber }) => (
          <Fragment key={id}>
            <Icon name="link-variant" size={14} color="textSecondary" />
            <Touchable
              aria-label={`Remove ${unitNumber}`}
              disabled={isDisabled}
              hitSlop={{ top: SPACING.md, bottom: SPACING.md }}
              onPress={() => onRemoveTrailer(id)}
            >
              <Badge label={unitNumber} icon="close" tone="brand" />
            </Touchable>
          </Fragment>
        ))}
      </View>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {joinDetails(trailers.length === 0 ? "No trailer" : null, tireCountText)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  // The padding and row gap keep a badge's hitSlop inside its parent and off the other badges.
  units: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs,
    rowGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
