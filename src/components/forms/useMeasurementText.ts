import { useState } from "react";

import { parseMeasurement } from "@/domain/numberInput";
import type { Quantity, Unit } from "@/domain/quantities";
import { formatDecimal, toDisplayValue } from "@/domain/units";

interface MeasurementText {
  text: string;
  /** Why `text` is invalid, if it is. */
  parseError?: string;
  changeText: (text: string) => void;
}

interface Options {
  value: number | null;
  quantity: Quantity;
  unit: Unit;
  onChange: (value: number | null) => void;
}

/**
 * Presents the metric `value` as editable text in `unit`. Only typing calls `onChange`,
 * so display rounding never reaches an untouched value. Invalid text reports NaN.
 */
export function useMeasurementText({
  value,
  quantity,
  unit,
  onChange
}: Options): MeasurementText {
  const [typedText, setTypedText] = useState("");
  const parsed = parseMeasurement(typedText, quantity, unit);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseMeasurement(text, quantity, unit).value);
  }

  if (Object.is(parsed.value, value) || Number.isNaN(value)) {
    return { text: typedText, parseError: parsed.error, changeText };
  }
  const text =
    value === null ? "" : formatDecimal(toDisplayValue(value, unit), unit.decimals);
  return { text, changeText };
}
