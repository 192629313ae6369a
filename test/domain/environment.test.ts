import {
  calculateDewPoint,
  calculateSaturationPressure,
  calculateVpd
} from "@/domain/climate";
import { calculateDailyLightIntegral, calculateDaylightHours } from "@/domain/daylight";
import { recordLightChange } from "@/domain/project";

import { buildProject } from "../support/records";

describe("daylight", () => {
  test.each([
    [52, 16.494],
    [-52, 7.506],
    [0, 12],
    [90, 24],
    [-90, 0]
  ])("latitude %d has %d h on 21 June", (latitude, expected) => {
    expect(calculateDaylightHours(latitude, "2027-06-21")).toBeCloseTo(expected, 3);
  });

  test("matches the FAO-56 example at 20° S on day 246", () => {
    expect(Math.abs(calculateDaylightHours(-20, "2027-09-03") - 11.67)).toBeLessThan(
      0.02
    );
  });

  test.each(
    [8.9, 10.1, 11.6, 13.3, 14.7, 15.5, 15.2, 13.9, 12.3, 10.7, 9.2, 8.5].map(
      (hours, index) => [index + 1, hours]
    )
  )("month %d at 46° N matches the FAO-56 table value %d h", (month, expected) => {
    const hours = calculateDaylightHours(46, `2027-${String(month).padStart(2, "0")}-15`);
    expect(Math.abs(hours - expected)).toBeLessThan(0.1);
  });
});

describe("vapour pressure", () => {
  test.each([
    [15, 1.70535],
    [24.5, 3.07465]
  ])("saturation at %d °C is %d kPa (FAO-56)", (tempC, expected) => {
    expect(calculateSaturationPressure(tempC)).toBeCloseTo(expected, 4);
  });

  test("VPD is absent without a humidity", () => {
    expect(calculateVpd({ tempC: 24, humidityPct: null })).toBeNull();
  });
});

describe("light changes", () => {
  const project = buildProject({
    lightHours: 12,
    lightChanges: [{ date: "2027-01-07", fromHours: 18, toHours: 12 }]
  });

  test("a correction on the same date replaces the change", () => {
    expect(recordLightChange(project, 11, "2027-01-07")).toEqual([
      { date: "2027-01-07", fromHours: 18, toHours: 11 }
    ]);
  });

  test("reverting on the same date removes the change", () => {
    expect(recordLightChange(project, 18, "2027-01-07")).toEqual([]);
  });
});

test("the dew point of 25 °C and 60 % is 16.7 °C", () => {
  expect(calculateDewPoint(25, 60)).toBeCloseTo(16.7, 1);
});

test("600 µmol/m²/s for 12 h is 25.92 mol/m²", () => {
  expect(calculateDailyLightIntegral(600, 12)).toBeCloseTo(25.92);
});
