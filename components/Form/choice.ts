export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
