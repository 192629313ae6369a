import type { TECHNIQUES } from "./logEntry";

/** `value` is null when `count` is 0. */
export interface Mean {
  value: number | null;
  count: number;
}

/** `vpdKpa` is the mean of each reading's VPD, not the VPD of the means. */
export type ClimateMeans = Record<"tempC" | "humidityPct" | "vpdKpa", Mean>;

export interface PeriodSummary extends ClimateMeans {
  ph: Mean;
  ecMs: Mean;
  wateringCount: number;
  waterMl: number | null;
  techniques: (keyof typeof TECHNIQUES)[];
}
