import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode, Ref } from "react";
import {
  type BlurEvent,
  type FocusEvent,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";
import { FONTS, MAX_FONT_SCALE, TYPE_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless input. Inside a Sheet it makes the sheet move with the keyboard. */
export function BaseInput({ onFocus, onBlur, style, ...inputProps }: BaseInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // With `true`, the hook returns null outside a sheet instead of throwing.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    if (sheetKeyboardState && sheetKeyboardState.get().target === event.nativeEvent.target) {
      sheetKeyboardState.set({ ...sheetKeyboardState.get(), target: undefined });
    }
    onBlur?.(event);
  }

  return (
    <TextInput
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing field draws the focus indicator.
  input: {
    fontFamily: FONTS.medium,
    fontSize: TYPE_SCALE.body.fontSize,
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
