import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { SignInScreen } from "@/app/screens/auth/SignInScreen";
import type { User } from "@/domain/model";
import { useTheme } from "@/hooks/useTheme";
import { AdminNavigator } from "./AdminNavigator";
import { DriverNavigator } from "./DriverNavigator";

export function RootNavigator({ role }: { role: User["role"] | undefined }): ReactNode {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark],
  );

  if (!role) return <SignInScreen />;
  return (
    <NavigationContainer theme={theme}>
      {role === "admin" ? <AdminNavigator /> : <DriverNavigator />}
    </NavigationContainer>
  );
}
