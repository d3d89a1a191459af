import { useState, type ReactNode } from "react";
import { Button } from "@/components/Button";
import { TextField } from "@/components/Form/TextField";

interface CommandFieldProps {
  label: string;
  initialText: string;
  buttonLabel: string;
  /** Returns an error message if `text` is not accepted. */
  onSubmit: (text: string) => string | void;
}

export function CommandField({
  label,
  initialText,
  buttonLabel,
  onSubmit,
}: CommandFieldProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const submitText = (): void => setError(onSubmit(text) ?? undefined);
  return (
    <TextField
      label={label}
      value={text}
      error={error}
      onChangeText={setText}
      onSubmitEditing={submitText}
      trailing={
        <Button label={buttonLabel} variant="outlined" size="compact" onPress={submitText} />
      }
    />
  );
}
