import { DefaultTheme, type Theme } from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme
} from "react-native-paper";

import type { Palette } from "./palette";
import { FONTS } from "./tokens";

export function createPaperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, accentContainer, card, text, muted } = palette;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 }
    }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentContainer,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentContainer,
      onSecondaryContainer: accent,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: accentContainer,
      onTertiaryContainer: accent,
      background: palette.screen,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: palette.panelDeep,
      onSurfaceVariant: muted,
      surfaceDisabled: palette.outline,
      onSurfaceDisabled: muted,
      outline: palette.inputOutline,
      outlineVariant: palette.outline,
      error: palette.danger,
      inverseSurface: text,
      inverseOnSurface: palette.screen,
      inversePrimary: accentContainer,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card
      }
    }
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      primary: palette.accent,
      background: palette.screen,
      card: palette.card,
      text: palette.text,
      border: palette.outline,
      notification: palette.danger
    }
  };
}
