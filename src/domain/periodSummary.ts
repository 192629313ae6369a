import type { TECHNIQUES } from "./logEntry";

/** `vpdKpa` is the mean of each reading's VPD, not the VPD of the means. */
export type ClimateMeans = Record<"tempC" | "humidityPct" | "vpdKpa", number | null>;

export interface PeriodSummary extends ClimateMeans {
  /** The number of climate entries and sensor hours. */
  climateCount: number;
  ph: number | null;
  ecMs: number | null;
  wateringCount: number;
  waterMl: number | null;
  techniques: (keyof typeof TECHNIQUES)[];
}
