import * as fc from "fast-check";

import { listKeys } from "@/domain/collections";
import { parseMeasurement } from "@/domain/numberInput";
import { QUANTITIES } from "@/domain/quantities";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createUnits } from "@/domain/units";

import { assertProperty } from "../support/property";

const metricUnits = createUnits(DEFAULT_SETTINGS);
const usUnits = createUnits({
  temperatureUnit: "fahrenheit",
  volumeUnit: "gallons",
  ecScale: "ppm700"
});

function parseInput(text, quantity, units = metricUnits) {
  return parseMeasurement(text, quantity, units.getUnit(quantity));
}

test.each(["6,2", "6.2", " 6.2 ", "6.200", "+6.2"])("%p is pH 6.2", (text) => {
  expect(parseInput(text, "ph")).toEqual({ value: 6.2 });
});

test.each(["1,200", "1.200", "1 200", "1200", "1,200.0", "1.200,0"])(
  "%p is 1200 ml",
  (text) => {
    expect(parseInput(text, "waterAmount")).toEqual({ value: 1200 });
  }
);

test("empty input is absent, not zero", () => {
  expect(parseInput("  ", "ph")).toEqual({ value: null });
});

test.each(["6.2x", "1e1", "0x1", "6..2", "-", "Infinity"])(
  "%p is not a number",
  (text) => {
    expect(parseInput(text, "ph").error).toBe("Enter a number");
  }
);

test("an integer unit rejects a fraction", () => {
  expect(parseInput("1,5", "waterAmount").error).toBe("Enter a whole number");
});

test("input with two valid interpretations is rejected", () => {
  expect(parseInput("1,200", "volume").error).toMatch(/can be read two ways/);
});

describe.each([
  ["ph", 0, 14],
  ["percent", 0, 100],
  ["temperature", -20, 60],
  ["ec", 0, 10],
  ["waterAmount", 0, 100_000],
  ["latitude", -90, 90]
])("%s from %d to %d", (quantity, min, max) => {
  test.each([min, max])("accepts %d", (value) => {
    expect(parseInput(String(value), quantity)).toEqual({ value });
  });

  test.each([min - 1, max + 1])("rejects %d", (value) => {
    expect(parseInput(String(value), quantity).error).toContain(`Enter ${min} to ${max}`);
  });
});

test("a range error uses the display unit", () => {
  expect(parseInput("141", "temperature", usUnits).error).toBe("Enter -4 to 140 °F");
});

test.each([
  ["78", "temperature", "78 °F"],
  ["140", "temperature", "140 °F"],
  ["-4", "temperature", "-4 °F"],
  ["850", "ec", "850 ppm (700)"]
])("%s as %s is displayed as %s", (text, quantity, expected) => {
  expect(usUnits.formatValue(quantity, parseInput(text, quantity, usUnits).value)).toBe(
    expected
  );
});

test("a gallon is stored as 3.785411784 L", () => {
  expect(parseInput("1", "volume", usUnits).value).toBeCloseTo(3.785411784, 12);
});

test("every accepted value is displayed as it was typed, in any unit", () => {
  assertProperty(
    fc.property(
      fc.constantFrom(...listKeys(QUANTITIES)),
      fc.constantFrom(metricUnits, usUnits),
      fc.nat(999),
      (quantity, units, digits) => {
        const text = String(digits / 10 ** units.getUnit(quantity).decimals);
        const { value, error } = parseInput(text.replace(".", ","), quantity, units);
        fc.pre(error === undefined);
        expect(units.formatNumber(quantity, value)).toBe(text);
      }
    )
  );
});
