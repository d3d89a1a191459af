import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

interface InstructionCardProps extends PropsWithChildren {
  leading?: ReactNode;
  title: string;
  message: string;
}

/** Tells the admin what to do on a tab. `children` follow the text. */
export function InstructionCard({
  leading,
  title,
  message,
  children,
}: InstructionCardProps): ReactNode {
  return (
    <Card variant="filled" style={styles.card}>
      {leading}
      <View style={styles.text}>
        <Text weight="bold" aria-live="polite">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", minHeight: 96 },
  text: { flex: 1, gap: 2 },
});
