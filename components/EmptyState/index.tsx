import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { Illustration, type IllustrationName } from "@/components/Illustration";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An empty, no-results, blocked or error state, centered in the available space. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  style,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  text: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
