import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RowList } from "@/app/screens/admin/shared/RowList";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/spacing";
import type { ImportRow } from "./importRows";

interface ImportRowListProps extends PropsWithChildren {
  rows: readonly ImportRow[];
  placeholder?: ReactElement;
}

/** Lists `rows` below `children`, which scroll with them. */
export function ImportRowList({ rows, placeholder, children }: ImportRowListProps): ReactNode {
  return (
    <RowList
      items={rows}
      keyExtractor={({ row }) => String(row)}
      renderRow={({ icon, iconTone, title, subtitle }, edges) => (
        <ListRow icon={icon} iconTone={iconTone} title={title} subtitle={subtitle} {...edges} />
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
