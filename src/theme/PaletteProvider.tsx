import { StatusBar } from "expo-status-bar";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useSetting } from "@/state/hooks";

import { createPaperTheme } from "./libraryThemes";
import { DARK_PALETTE, LIGHT_PALETTE } from "./palette";
import { PaletteContext } from "./styles";

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = useSetting("themeMode");
  const systemScheme = useColorScheme();
  const scheme = themeMode === "system" ? systemScheme : themeMode;
  const palette = scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? "light" : "dark"} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
