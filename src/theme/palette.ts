/** The colour roles that text, icons and chart marks can take. */
export type Tone =
  "text" | "muted" | "accent" | "onAccent" | "good" | "caution" | "info" | "danger";

export interface Palette extends Record<Tone, string> {
  isDark: boolean;
  screen: string;
  card: string;
  panel: string;
  panelDeep: string;
  outline: string;
  inputOutline: string;
  accentContainer: string;
  scrim: string;
  shadow: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  screen: "#F1F7F2",
  card: "#FFFFFF",
  panel: "#ECFDF5",
  panelDeep: "#E3F4E9",
  outline: "#D7E3D5",
  inputOutline: "#748474",
  text: "#122012",
  muted: "#5F6F5F",
  accent: "#166534",
  accentContainer: "#DCFCE7",
  onAccent: "#FFFFFF",
  good: "#166534",
  caution: "#B45309",
  info: "#2563EB",
  danger: "#B91C1C",
  scrim: "rgba(8, 16, 8, 0.5)",
  shadow: "rgba(18, 32, 18, 0.06)"
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  screen: "#0E141B",
  card: "#151D27",
  panel: "#1A2330",
  panelDeep: "#202B39",
  outline: "#283545",
  inputOutline: "#6B7C92",
  text: "#F4F7FB",
  muted: "#C9D4DF",
  accent: "#78AAFF",
  accentContainer: "#16263A",
  onAccent: "#0E141B",
  good: "#8FA06E",
  caution: "#E3BE63",
  info: "#78AAFF",
  danger: "#E29B9B",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.25)"
};
