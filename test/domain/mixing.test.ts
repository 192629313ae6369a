import { linkMix, prefillEntry } from "@/domain/entryPrefill";
import { estimateElements, findTargetFactor } from "@/domain/lab/mix";
import { calculateReservoirEc } from "@/domain/lab/mixer";
import { describeRunOut } from "@/domain/lab/stock";
import { nutrientSchema } from "@/domain/validation/lab";

import { buildEntry, buildMix, buildNutrient } from "../support/records";

test("the EC is the water's plus each dose times its strength", () => {
  expect(buildMix()).toMatchObject({ computedEc: 0.5, items: [{ ml: 20 }] });
});

test("topping up 28 L at 1.6 to 40 L at 1.4 takes 12 L at 0.933", () => {
  expect(
    buildMix({
      isTopUp: true,
      currentVolumeL: 28,
      currentEc: 1.6,
      finalVolumeL: 40,
      finalEc: 1.4
    })
  ).toMatchObject({ volumeL: 12, targetEc: expect.closeTo(0.933, 3) });
});

test("label oxides are converted to elements", () => {
  expect(estimateElements(buildMix())).toEqual({
    n: 100,
    p: expect.closeTo(34.92),
    k: expect.closeTo(49.81)
  });
});

test("the target factor scales only the added EC", () => {
  expect(findTargetFactor(buildMix({ targetEc: 0.9 }))).toEqual({
    factor: expect.closeTo(3)
  });
});

test("a target below the water's EC is explained", () => {
  expect(findTargetFactor(buildMix({ targetEc: 0.2 })).reason).toMatch(
    /^Tap alone is already/
  );
});

test("a mix of unknown strengths cannot match a target", () => {
  expect(
    findTargetFactor(buildMix({ targetEc: 1 }, [buildNutrient({ ecPerMlPerL: null })]))
      .reason
  ).toMatch(/known strength/);
});

test("a top-up reports the EC that the reservoir ends at", () => {
  const values = {
    isTopUp: true,
    currentVolumeL: 30,
    currentEc: 1.9,
    finalVolumeL: 40,
    finalEc: 1
  };
  expect(calculateReservoirEc(values, buildMix(values))).toBeCloseTo(1.55);
});

test("the run-out date follows the recent rate of use", () => {
  const usage = { totalMl: 140, firstUsedAt: "2026-12-25T10:00:00.000Z" };
  expect(describeRunOut({ ...buildNutrient(), usage }, "2027-01-07")).toBe(
    "runs out around 17 Jan"
  );
});

test.each([{ remainingMl: 101 }, { n: 101 }, { k: -1 }, { bottleMl: 0 }])(
  "a nutrient with %j is invalid",
  (overrides) => {
    expect(
      nutrientSchema.safeParse(buildNutrient(overrides)).error.issues[0].path
    ).toEqual(Object.keys(overrides));
  }
);

describe("an entry linked to a mix", () => {
  const draft = buildEntry({ ph: 6.1, ecMs: 1.2, waterMl: 500 });

  test("takes the computed EC and falls back to the last pH", () => {
    expect(linkMix(draft, buildMix())).toMatchObject({
      ecMs: 0.5,
      ph: 6.1,
      waterMl: 10_000
    });
  });

  test("prefers measured values", () => {
    expect(
      linkMix(draft, { ...buildMix(), measuredEc: 0.6, measuredPh: 5.8 })
    ).toMatchObject({ ecMs: 0.6, ph: 5.8 });
  });

  test.each([6, null])(
    "ignores the computed EC when the strength is %s",
    (ecPerMlPerL) => {
      expect(linkMix(draft, buildMix({}, [buildNutrient({ ecPerMlPerL })])).ecMs).toBe(
        1.2
      );
    }
  );

  test("leaves the amount empty above 100 L", () => {
    expect(linkMix(draft, buildMix({ volumeL: 120 })).waterMl).toBeNull();
  });

  test("does not pass its link on to the next entry", () => {
    expect(prefillEntry(draft, { water: buildEntry({ mixId: "mix" }) }).mixId).toBeNull();
  });
});
