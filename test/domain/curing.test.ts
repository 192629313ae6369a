import { millisecondsInHour } from "date-fns/constants";
import * as fc from "fast-check";

import { getBurpInterval } from "@/domain/harvest/jar";
import { encodeJarCode, parseJarCode } from "@/domain/harvest/jarCode";
import { averageProfiles } from "@/domain/harvest/profile";

import { assertProperty } from "../support/property";
import { buildJar } from "../support/records";

function getIntervalAfter(hours, defaultBurpH, jar = buildJar()) {
  return getBurpInterval(
    jar,
    new Date(Date.parse(jar.sealedAt) + hours * millisecondsInHour).toISOString(),
    defaultBurpH
  );
}

test.each([
  [0, 8],
  [167.99, 8],
  [168, 24],
  [335.99, 24],
  [336, 168]
])("a burp %d h after sealing is followed by one %d h later", (hours, expected) => {
  expect(getIntervalAfter(hours, 8)).toBe(expected);
});

test("a later interval is never shorter than the default", () => {
  expect(getIntervalAfter(200, 48)).toBe(48);
});

test("a jar's own interval replaces the default intervals", () => {
  expect(getIntervalAfter(400, 8, buildJar({ burpIntervalH: 12 }))).toBe(12);
});

test("an unrated axis does not lower the mean profile", () => {
  expect(
    averageProfiles([
      buildJar({ aroma: { citrus: 8, pine: 0 } }),
      buildJar({ aroma: { pine: 4 } })
    ])
  ).toEqual({ aroma: { citrus: 8, pine: 2 }, effect: {} });
});

test("a jar's id is recovered from its code for any label", () => {
  assertProperty(
    fc.property(fc.uuid(), fc.string({ unit: "grapheme" }), (id, label) => {
      expect(parseJarCode(encodeJarCode(buildJar({ id, label: `|${label}` })))).toBe(id);
    })
  );
});

test.each(["", "jar:", "WIFI:S:jar:1;;"])("%p is not a jar code", (code) => {
  expect(parseJarCode(code)).toBeNull();
});
