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

/** The air's vapour pressure deficit in kPa. */
export function calculateDeficit(tempC: number, humidityPct: number): number {
  return calculateSaturationPressure(tempC) * (1 - humidityPct / 100);
}

/** The deficit at a leaf that is `leafOffsetC` warmer than the air. */
export function calculateLeafVpd(
  tempC: number,
  humidityPct: number,
  leafOffsetC: number
): number {
  return (
    calculateSaturationPressure(tempC + leafOffsetC) -
    (calculateSaturationPressure(tempC) * humidityPct) / 100
  );
}

/** The inverse of the Tetens equation; NaN for perfectly dry air. */
export function calculateDewPoint(tempC: number, humidityPct: number): number {
  const exponent = Math.log(
    (calculateSaturationPressure(tempC) * humidityPct) / 100 / 0.6108
  );
  return (237.3 * exponent) / (17.27 - exponent);
}

/** `calculateDeficit` for optional readings; null unless both inputs are numbers. */
export function calculateVpd({ tempC, humidityPct }: ClimateReading): number | null {
  if (tempC === null || humidityPct === null) return null;
  const vpd = calculateDeficit(tempC, humidityPct);
  return Number.isNaN(vpd) ? null : vpd;
}

export function getBandPosition(value: number, band: Band): BandPosition {
  if (value < band.min) return "low";
  return value > band.max ? "high" : "in range";
}
