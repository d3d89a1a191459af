import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
