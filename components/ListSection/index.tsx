import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/ListGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { SPACING } from "@/constants/spacing";

export function ListSection({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
