import { prefillEntry } from "@/domain/entryPrefill";
import { createEntryDraft } from "@/domain/logEntry";
import { buildTimeline, listMilestones } from "@/domain/timeline";
import { entrySchema } from "@/domain/validation/journal";

import { buildEntry, buildPlant } from "../support/records";

test("an entry with nothing in it is rejected", () => {
  expect(
    entrySchema.safeParse(buildEntry({ note: "  " })).error.issues[0].message
  ).toMatch(/empty/);
});

test("values of another entry type are dropped, even invalid ones", () => {
  expect(
    entrySchema.parse(
      buildEntry({ type: "climate", tempC: 24, ph: NaN, technique: "LST" })
    )
  ).toMatchObject({ tempC: 24, ph: null, technique: null });
});

test("the limit on water applies to the total", () => {
  const draft = {
    ...buildEntry({ type: "water", waterMl: 60_000, plantIds: ["a", "b"] }),
    amountMode: "each"
  };
  expect(entrySchema.safeParse(draft).error.issues).toMatchObject([
    { path: ["waterMl"] }
  ]);
});

test("a note over 20,000 characters is rejected", () => {
  expect(entrySchema.safeParse(buildEntry({ note: "x".repeat(20_001) })).success).toBe(
    false
  );
});

test("prefill leaves the fields blank without a history", () => {
  const draft = createEntryDraft("id", "tent");
  expect(prefillEntry(draft, {})).toEqual(draft);
});

test("prefill does not carry an amount over to a different number of plants", () => {
  const water = buildEntry({
    type: "water",
    ph: 6.1,
    waterMl: 3000,
    plantIds: ["a", "b", "c"]
  });
  expect(prefillEntry(buildEntry({ plantIds: ["a"] }), { water })).toMatchObject({
    ph: 6.1,
    waterMl: null
  });
});

test("the timeline holds back milestones older than the loaded entries", () => {
  const milestones = listMilestones(
    [buildPlant({ veg: "2026-12-01", flower: "2027-01-06" })],
    []
  );
  expect(buildTimeline([buildEntry()], milestones, true).map(({ id }) => id)).toEqual([
    "2027-01-06:flower",
    "entry"
  ]);
});

test("prefill does not repeat the kind of a foliar spray", () => {
  expect(
    prefillEntry(buildEntry(), { water: buildEntry({ waterKind: "foliar" }) }).waterKind
  ).toBeNull();
});
