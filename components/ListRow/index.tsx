import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { CELL_PADDING, ListCell, type ListCellProps } from "@/components/ListCell";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Tone } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** A line in the warning color under the subtitle. */
  warning?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Non-interactive content, read and pressed as part of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

interface ListRowProps
  extends RowContentProps, Pick<ListCellProps, "isFirst" | "isLast" | "isSelected"> {
  /** A button or switch, kept outside the row's target so that screen readers reach it. */
  control?: ReactNode;
  onPress?: () => void;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
}

function RowContent({
  title,
  subtitle,
  warning,
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron,
  isDisabled,
}: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={isDisabled ? "neutral" : iconTone} />}
      {leading}
      <View style={styles.titles}>
        <Text weight="semibold" color={isDisabled ? "textSecondary" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="detail" weight="medium" color="warnText">
            {warning}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );
}

export function ListRow({
  isFirst,
  isLast,
  isSelected,
  control,
  onPress,
  role = "button",
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactNode {
  const selectionProps =
    role === "button" ? { "aria-selected": isSelected } : { "aria-checked": isSelected ?? false };
  return (
    <ListCell isFirst={isFirst} isLast={isLast} isSelected={isSelected} style={styles.cell}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          disabled={contentProps.isDisabled}
          onPress={onPress}
          style={styles.content}
          {...selectionProps}
        >
          <RowContent {...contentProps} />
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          <RowContent {...contentProps} />
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </ListCell>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    ...CELL_PADDING,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 55,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, maxWidth: "45%" },
  // The vertical padding keeps the hitSlop of a compact button inside its parent.
  control: { paddingRight: CELL_PADDING.paddingHorizontal, paddingVertical: SPACING.xs },
});
