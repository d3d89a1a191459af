import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BaseInput } from "@/components/Form/BaseInput";
import { FieldBorder } from "@/components/Form/FieldBorder";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/spacing";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the screen-reader label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldBorder isFocused={isFocused} />
      <Icon name="magnify" color="textSecondary" />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear text"
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.md },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
