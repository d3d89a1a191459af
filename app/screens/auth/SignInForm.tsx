import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { object, string, type InferType } from "yup";
import { Button } from "@/components/Button";
import { ControlledTextField } from "@/components/Form/ControlledTextField";
import { SPACING } from "@/constants/spacing";

const credentialsSchema = object({
  email: string().trim().required("Enter your email.").email("Enter an email like name@fleet.com."),
  password: string().required("Enter your password."),
});

interface SignInFormProps {
  onSubmit: (credentials: InferType<typeof credentialsSchema>) => Promise<void>;
}

export function SignInForm({ onSubmit }: SignInFormProps): ReactNode {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });
  const submitForm = (): void => void handleSubmit(onSubmit)();

  return (
    <>
      <ControlledTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <ControlledTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Sign in"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});
