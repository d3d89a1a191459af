import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/Logo";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SPACING } from "@/constants/spacing";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { SignInForm } from "./SignInForm";

export function SignInScreen(): ReactNode {
  const { session } = useServices();
  const errorCode = useStoreValue(session.store, (state) => state.errorCode);
  return (
    <Screen>
      <View style={styles.brand}>
        <Logo />
        <Text variant="title">Haulgauge</Text>
      </View>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Sign in
        </Text>
        <Text variant="detail" color="textSecondary">
          Use the account your fleet gave you.
        </Text>
      </View>
      {errorCode && <Notice variant="error" message={ERROR_MESSAGES[errorCode]} />}
      <SignInForm onSubmit={({ email, password }) => session.signIn(email, password)} />
      <Text variant="detail" color="textSecondary" align="center" style={styles.help}>
        Trouble signing in? Ask your fleet admin.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 2, alignItems: "center", justifyContent: "center", gap: SPACING.md },
  heading: { gap: SPACING.xs },
  help: { flexGrow: 3, marginTop: SPACING.sm },
});
