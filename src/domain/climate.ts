import type { Stage } from "./plant";

export interface Band {
  min: number;
  max: number;
}
export type BandPosition = "low" | "in range" | "high";

export interface ClimateReading {
  tempC: number | null;
  humidityPct: number | null;
}

/** Guide bands in kPa. */
export const VPD_BANDS: Partial<Record<Stage, Band>> = {
  seedling: { min: 0.4, max: 0.8 },
  veg: { min: 0.8, max: 1.2 },
  flower: { min: 1.2, max: 1.5 }
};

/** Saturation vapour pressure in kPa (Tetens equation). */
export function calculateSaturationPressure(tempC: number): number {
  return 0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3));
}

/** Vapour pressure deficit in kPa; null unless both inputs are numbers. */
export function calculateVpd({ tempC, humidityPct }: ClimateReading): number | null {
  if (tempC === null || humidityPct === null) return null;
  const vpd = calculateSaturationPressure(tempC) * (1 - humidityPct / 100);
  return Number.isNaN(vpd) ? null : vpd;
}

export function getBandPosition(value: number, band: Band): BandPosition {
  if (value < band.min) return "low";
  return value > band.max ? "high" : "in range";
}
