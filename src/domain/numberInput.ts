import { QUANTITIES, type Quantity, type Unit } from "./quantities";
import { toDisplayValue, toMetricValue } from "./units";

/** `value` is metric: null for empty input, and NaN whenever `error` is set. */
export interface ParsedMeasurement {
  value: number | null;
  error?: string;
}

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’]\d{3})+$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}(?:([.,\s'’])\d{3})+)(?!\2)[.,](\d+)$/;

function removeGrouping(text: string): string {
  return text.replace(/\D/g, "");
}

/** Returns every number that `text` can denote: two for "1,200", none for "6.2x". */
function listInterpretations(text: string): number[] {
  const [, integerPart, , fractionPart] = GROUPED_DECIMAL.exec(text) ?? [];
  if (integerPart) return [Number(`${removeGrouping(integerPart)}.${fractionPart}`)];

  const numbers: number[] = [];
  if (GROUPED_INTEGER.test(text)) numbers.push(Number(removeGrouping(text)));
  if (DECIMAL.test(text)) numbers.push(Number(text.replace(",", ".")));
  return numbers;
}

/** Rounds the bounds inwards, so that both displayed bounds are valid input. */
export function describeRange(quantity: Quantity, unit: Unit): string {
  const precision = 10 ** unit.decimals;
  const min = Math.ceil(toDisplayValue(QUANTITIES[quantity].min, unit) * precision);
  const max = Math.floor(toDisplayValue(QUANTITIES[quantity].max, unit) * precision);
  return `Enter ${min / precision} to ${max / precision} ${unit.label}`.trim();
}

/** Parses `input` as a number in `unit`, converts it to metric and checks its range. */
export function parseMeasurement(
  input: string,
  quantity: Quantity,
  unit: Unit
): ParsedMeasurement {
  const text = input.trim().replace("−", "-");
  if (text === "") return { value: null };

  const isIntegerUnit = unit.decimals === 0;
  const interpretations = listInterpretations(text);
  // In an integer unit "1,200" is unambiguous: only the grouped interpretation applies.
  const numbers = isIntegerUnit ? interpretations.slice(0, 1) : interpretations;
  if (numbers.length === 0) return { value: NaN, error: "Enter a number" };
  if (isIntegerUnit && !numbers.every(Number.isInteger)) {
    return { value: NaN, error: "Enter a whole number" };
  }

  const { min, max } = QUANTITIES[quantity];
  const [value, otherValue] = numbers
    .map((number) => toMetricValue(number, unit))
    .filter((metricValue) => metricValue >= min && metricValue <= max);
  if (value === undefined) return { value: NaN, error: describeRange(quantity, unit) };
  if (otherValue !== undefined) {
    return {
      value: NaN,
      error: `${text} can be read two ways. Type ${numbers[0]}, or use two decimals.`
    };
  }
  return { value };
}

/** False for an empty field (null) and for invalid input (NaN). */
export function isNumber(value: number | null | undefined): value is number {
  return Number.isFinite(value);
}
