import type { Instant } from "./calendar";
import { DEFAULT_LOCK_SETTINGS, type LockSettings } from "./lock";
import type { QuietHours } from "./reminders/quietHours";

export const TEMPERATURE_UNITS = { celsius: "°C", fahrenheit: "°F" };
export const VOLUME_UNITS = { litres: "Litres", gallons: "US gallons" };
export const EC_SCALES = { ms: "EC (mS/cm)", ppm500: "ppm 500", ppm700: "ppm 700" };
export const THEME_MODES = { system: "System", light: "Light", dark: "Dark" };

export type TabName = "Grows" | "Lab" | "Genetics" | "Harvest" | "More";

export interface UnitSettings {
  temperatureUnit: keyof typeof TEMPERATURE_UNITS;
  volumeUnit: keyof typeof VOLUME_UNITS;
  ecScale: keyof typeof EC_SCALES;
}

export interface Settings extends UnitSettings, LockSettings {
  themeMode: keyof typeof THEME_MODES;
  quietHours: QuietHours;
  defaultBurpH: number;
  lastTab: TabName;
  lastBackupAt: Instant | null;
  /** The time of the first change that no backup holds. */
  firstUnsavedChangeAt: Instant | null;
  /** Set by each restore, which reads it back to confirm that the copy took effect. */
  restoreId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_LOCK_SETTINGS,
  temperatureUnit: "celsius",
  volumeUnit: "litres",
  ecScale: "ms",
  themeMode: "system",
  quietHours: { start: { hours: 22, minutes: 0 }, end: { hours: 7, minutes: 0 } },
  defaultBurpH: 8,
  lastTab: "Grows",
  lastBackupAt: null,
  firstUnsavedChangeAt: null,
  restoreId: null
};
