import { QUANTITIES, type Quantity, type Unit } from "./quantities";
import type { UnitSettings } from "./settings";
import { MISSING_VALUE } from "./text";

/** From here on, an amount of water reads better in litres. */
const LARGE_AMOUNT_ML = 10_000;

/** Formats metric values in the units of one `UnitSettings`. */
export interface Units {
  getUnit(quantity: Quantity): Unit;
  /** The converted number without its unit label. */
  formatNumber(quantity: Quantity, metricValue: number): string;
  formatValue(quantity: Quantity, metricValue: number | null | undefined): string;
}

export function toDisplayValue(
  metricValue: number,
  { scale = 1, offset = 0 }: Unit
): number {
  return metricValue * scale + offset;
}

export function toMetricValue(
  displayValue: number,
  { scale = 1, offset = 0 }: Unit
): number {
  return (displayValue - offset) / scale;
}

/** Rounds `value` to at most `decimals` fraction digits, without trailing zeros. */
export function formatDecimal(value: number, decimals: number): string {
  return String(Number(value.toFixed(decimals)));
}

export function createUnits(settings: UnitSettings): Units {
  function getUnit(quantity: Quantity): Unit {
    const { alternatives } = QUANTITIES[quantity];
    return (
      alternatives?.[settings.temperatureUnit] ??
      alternatives?.[settings.volumeUnit] ??
      alternatives?.[settings.ecScale] ??
      QUANTITIES[quantity]
    );
  }

  function formatNumber(quantity: Quantity, metricValue: number): string {
    const unit = getUnit(quantity);
    return formatDecimal(toDisplayValue(metricValue, unit), unit.decimals);
  }

  function formatValue(
    quantity: Quantity,
    metricValue: number | null | undefined
  ): string {
    if (metricValue === null || metricValue === undefined) return MISSING_VALUE;
    if (quantity === "waterAmount" && metricValue >= LARGE_AMOUNT_ML)
      return formatValue("volume", metricValue / 1000);
    return `${formatNumber(quantity, metricValue)} ${getUnit(quantity).label}`.trim();
  }

  return { getUnit, formatNumber, formatValue };
}
