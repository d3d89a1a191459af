import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { RADII } from "@/constants/spacing";

type PillButtonProps = Pick<ButtonProps, "label" | "onPress" | "accessibilityLabel">;

export function PillButton(props: PillButtonProps): ReactNode {
  return <Button variant="neutral" size="compact" style={styles.pill} {...props} />;
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill },
});
