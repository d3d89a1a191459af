import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { BaseInput, type BaseInputProps } from "@/components/Form/BaseInput";
import { FieldBorder } from "@/components/Form/FieldBorder";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";

const VALUE_PADDING = { paddingTop: 25, paddingBottom: 7 };

export interface TextFieldProps extends Omit<BaseInputProps, "style" | "secureTextEntry"> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit name shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  isPassword = false,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={[styles.container, style]}>
      <View style={styles.field}>
        <FieldBorder isFocused={isFocused} isInvalid={Boolean(error)} />
        <View aria-hidden style={styles.label}>
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
        <BaseInput
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? hint ?? suffix}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {suffix ? (
          <Text
            variant="detail"
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.suffix}
          >
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={isRevealed ? "Hide password" : "Show password"}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="alarmText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingRight: 7 },
  // The input extends under the label, so a touch anywhere in the field focuses it.
  label: {
    position: "absolute",
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.xs,
    pointerEvents: "none",
  },
  input: { ...VALUE_PADDING, flex: 1, minHeight: 54, paddingLeft: SPACING.md },
  suffix: { ...VALUE_PADDING, paddingRight: SPACING.xs },
});
