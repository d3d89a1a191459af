import type { ReactNode } from "react";
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/Form/TextField";

interface ControlledTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "onBlur" | "ref"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Another field that is validated again whenever this one is. */
  dependentName?: FieldPath<Values>;
}

/** A TextField whose value and error belong to a react-hook-form field. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  ...textFieldProps
}: ControlledTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentName }}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={ref}
          value={value}
          error={fieldState.error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    />
  );
}
