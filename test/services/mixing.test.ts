import * as fc from "fast-check";

import { getDayStart } from "@/domain/calendar";
import { UserFacingError } from "@/domain/errors";
import { recordMix, undoMix } from "@/services/mixing";

import { assertProperty } from "../support/property";
import { buildEntry, buildMix, buildNutrient } from "../support/records";
import { openSeededServices } from "../support/testDevice";

async function openLab(remainingMl) {
  const { storage } = await openSeededServices();
  await storage.write(({ nutrients }) => nutrients.save(buildNutrient({ remainingMl })));
  return {
    storage,
    applyMix: (mix) => storage.write((repositories) => recordMix(repositories, mix)),
    getLevel: async () =>
      (await storage.read(({ nutrients }) => nutrients.get("base"))).remainingMl
  };
}

function buildDoses(...doses) {
  return doses.map((mlPerL) => ({ nutrientId: "base", mlPerL }));
}

test("2.2 ml/L in 25 L exactly empties 55 ml", async () => {
  const { applyMix, getLevel } = await openLab(55);
  await applyMix(buildMix({ volumeL: 25, items: buildDoses(2.2) }));
  expect(await getLevel()).toBe(0);
});

test("rows of the same product add up", async () => {
  const { applyMix } = await openLab(30);
  await expect(applyMix(buildMix({ items: buildDoses(2, 2) }))).rejects.toThrow(
    "Not enough Base"
  );
});

test("a shortage of one product deducts none of the others", async () => {
  const { storage, applyMix, getLevel } = await openLab(100);
  const booster = buildNutrient({ id: "booster", name: "Booster", remainingMl: 1 });
  await storage.write(({ nutrients }) => nutrients.save(booster));

  await expect(
    applyMix(
      buildMix({ items: [...buildDoses(2), { nutrientId: "booster", mlPerL: 1 }] }, [
        buildNutrient(),
        booster
      ])
    )
  ).rejects.toThrow("Not enough Booster");
  expect(await getLevel()).toBe(100);
});

test("applying the same mix twice deducts once", async () => {
  const { applyMix, getLevel } = await openLab(100);
  await Promise.all([applyMix(buildMix()), applyMix(buildMix())]);
  expect(await getLevel()).toBe(80);
});

test("a mix is unchanged by deleting its product", async () => {
  const { storage, applyMix } = await openLab(100);
  await applyMix(buildMix());
  await storage.write(({ nutrients }) => nutrients.delete("base"));
  expect(await storage.read(({ mixes }) => mixes.get("mix"))).toEqual(buildMix());
});

test("a mix that an entry references is not offered again", async () => {
  const { storage, applyMix } = await openLab(100);
  await applyMix({ ...buildMix(), id: "earlier", at: "2027-01-07T08:00:00.000Z" });
  await applyMix(buildMix());
  await storage.write(({ entries }) => entries.save(buildEntry({ mixId: "mix" })));
  expect(
    await storage.read(({ mixes }) => mixes.findLatestUnlogged(getDayStart("2027-01-07")))
  ).toMatchObject({ id: "earlier" });
});

test("any sequence of apply, undo and refill keeps the level within the bottle", async () => {
  const commands = fc.array(
    fc.tuple(
      fc.constantFrom("apply", "undo", "refill"),
      fc.constantFrom("a", "b", "c"),
      fc.double({ min: 0, max: 8, noNaN: true })
    ),
    { minLength: 10, maxLength: 25 }
  );
  await assertProperty(
    fc.asyncProperty(commands, async (steps) => {
      const { storage, applyMix, getLevel } = await openLab(100);
      for (const [command, id, mlPerL] of steps) {
        const operations = {
          apply: () => applyMix({ ...buildMix({ items: buildDoses(mlPerL) }), id }),
          undo: () => storage.write((repositories) => undoMix(repositories, id)),
          refill: () =>
            storage.write(({ nutrients }) =>
              nutrients.update("base", { remainingMl: 100 })
            )
        };
        await operations[command]().catch((error) =>
          expect(error).toBeInstanceOf(UserFacingError)
        );
        expect(await getLevel()).toBeGreaterThanOrEqual(0);
        expect(await getLevel()).toBeLessThanOrEqual(100);
      }
    }),
    25
  );
});
