import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import type { ChoiceProps } from "@/components/Form/choice";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type PickerValue = string | number;

interface PickerRowProps<Value> extends ChoiceProps<Value> {
  label: string;
}

function SelectedOption({ options, value }: Omit<ChoiceProps<PickerValue>, "onChange">): ReactNode {
  return (
    <>
      <Text weight="medium">{options.find((option) => option.value === value)?.label}</Text>
      <Icon name="chevron-down" size={22} color="textSecondary" />
    </>
  );
}

/** The iOS picker is an inline wheel, so the row opens it in a sheet. */
function WheelPickerRow<Value extends PickerValue>({
  label,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        trailing={<SelectedOption options={options} value={value} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Picker
          testID={`${label} picker`}
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(nextValue) => onChange(nextValue)}
          itemStyle={[styles.wheelItem, { color: colors.text }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

/** A transparent picker covers the row and opens the platform's own dialog. */
function DialogPickerRow<Value extends PickerValue>({
  label,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function handleValueChange(reportedValue: PickerValue): void {
    // The picker can report a numeric value as a string.
    const option = options.find((candidate) => String(candidate.value) === String(reportedValue));
    if (option) onChange(option.value);
  }

  return (
    <View>
      <ListRow
        title={label}
        isSelected={isFocused}
        trailing={<SelectedOption options={options} value={value} />}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Picker
          testID={`${label} picker`}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={handleValueChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.dialogPicker}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

export const PickerRow = Platform.OS === "ios" ? WheelPickerRow : DialogPickerRow;

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONTS.medium },
  // TalkBack skips a view whose opacity is 0.
  overlay: { opacity: 0.002 },
  dialogPicker: { flex: 1 },
});
