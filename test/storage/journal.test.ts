import * as fc from "fast-check";

import { createProblem } from "@/domain/problem";
import { deleteProject } from "@/services/projects";
import { getNextCursor } from "@/storage/repositories/paging";

import { assertProperty } from "../support/property";
import { buildEntry, buildPlant, buildProject } from "../support/records";
import { openTestServices } from "../support/testDevice";

async function openDiaryWith(entryOverrides) {
  const services = await openTestServices();
  await services.storage.write(async ({ projects, plants, entries }) => {
    await projects.save(buildProject());
    for (const id of ["a", "b"])
      await plants.save(buildPlant(undefined, { id, name: id }));
    for (const overrides of entryOverrides) await entries.save(buildEntry(overrides));
  });
  return services;
}

test("a write that fails midway changes nothing", async () => {
  const { storage, device } = await openDiaryWith([]);
  device.database.rejectInserts("entry_plants");

  await expect(
    storage.write(({ entries }) => entries.save(buildEntry({ plantIds: ["a"] })))
  ).rejects.toThrow();
  expect(device.database.listRows("entries")).toEqual([]);
});

test("a read never observes an uncommitted write", async () => {
  const { storage } = await openDiaryWith([]);
  let concurrentRead;
  const write = storage.write(async ({ entries }) => {
    await entries.save(buildEntry());
    concurrentRead = storage.read((repositories) => repositories.entries.find("entry"));
    throw new Error("Injected failure");
  });

  await expect(write).rejects.toThrow();
  expect(await concurrentRead).toBeNull();
});

test("the latest entry is chosen by its time, not by insertion order", async () => {
  const { storage } = await openDiaryWith([
    { id: "newer", type: "climate", tempC: 24, at: "2027-01-06T10:00:00.000Z" },
    { id: "backdated", type: "climate", tempC: 19, at: "2027-01-02T10:00:00.000Z" }
  ]);
  expect(
    await storage.read(({ projects }) => projects.findSummary("tent"))
  ).toMatchObject({ tempC: 24 });
});

test("a foliar spray does not count as the last watering", async () => {
  const lastWateredAt = "2027-01-02T10:00:00.000Z";
  const { storage } = await openDiaryWith([
    { id: "watering", type: "water", plantIds: ["a"], at: lastWateredAt },
    { id: "spray", type: "water", plantIds: ["a"], waterKind: "foliar" }
  ]);
  expect(
    await storage.read(({ projects }) => projects.findSummary("tent"))
  ).toMatchObject({ lastWateredAt });
  expect(await storage.read(({ plants }) => plants.list({}))).toMatchObject([
    { lastWateredAt },
    { lastWateredAt: null }
  ]);
});

test("deleting a plant deletes only the entries that were exclusively its own", async () => {
  const { storage } = await openDiaryWith([
    { id: "own", plantIds: ["a"] },
    { id: "shared", plantIds: ["a", "b"] },
    { id: "grow" }
  ]);
  await storage.write(({ plants }) => plants.delete("a"));

  expect(
    await storage.read(({ entries }) => entries.listPage({ projectId: "tent" }, null))
  ).toMatchObject([
    { id: "shared", plantIds: ["b"] },
    { id: "grow", plantIds: [] }
  ]);
});

test("a project's contents count the plants that moved out of it", async () => {
  const { storage } = await openDiaryWith([{ plantIds: ["a", "b"] }]);
  await storage.write(async ({ projects, plants }) => {
    await projects.save(buildProject({ id: "other" }));
    await plants.update("a", { projectId: "other" });
  });
  expect(
    await storage.read(({ projects }) => projects.countContents("tent"))
  ).toMatchObject({ plantCount: 1, entryCount: 1, movedPlantCount: 1 });
});

test("SQL in a note is stored as text", async () => {
  const note = `'); DROP TABLE entries; -- "?" 🍋`;
  const { storage } = await openDiaryWith([{ note }]);
  expect(await storage.read(({ entries }) => entries.find("entry"))).toMatchObject({
    note
  });
});

test("paging returns every entry once, including entries with equal times", async () => {
  await assertProperty(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 25, maxLength: 70 }),
      fc.constantFrom(null, "a"),
      async (days, plantId) => {
        const { storage } = await openDiaryWith(
          days.map((day, index) => ({
            id: `e${index}`,
            plantIds: ["a"],
            at: `2027-01-0${day}T10:00:00.000Z`
          }))
        );
        const ids = [];
        let cursor = null;
        do {
          const page = await storage.read(({ entries }) =>
            entries.listPage({ projectId: "tent", plantId }, cursor)
          );
          ids.push(...page.map(({ id }) => id));
          cursor = getNextCursor(page);
        } while (cursor);
        expect(ids.sort()).toEqual(days.map((_, index) => `e${index}`).sort());
      }
    ),
    10
  );
});

test("deleting a grow keeps the entries that its plants left in another grow", async () => {
  const { storage, device } = await openDiaryWith([{ plantIds: ["a"] }]);
  await storage.write(async (repositories) => {
    await repositories.projects.save(buildProject({ id: "other" }));
    await repositories.plants.update("a", { projectId: "other" });
    await deleteProject(repositories, "other");
  });
  expect(device.database.listRows("entries")).toHaveLength(1);
});

test("deleting a plant deletes only the problems that were exclusively its own", async () => {
  const { storage, device } = await openDiaryWith([]);
  await storage.write(async ({ plants, problems }) => {
    await problems.save({ ...createProblem("own", "tent", new Date()), plantIds: ["a"] });
    await problems.save({
      ...createProblem("shared", "tent", new Date()),
      plantIds: ["a", "b"]
    });
    await plants.delete("a");
  });
  expect(device.database.listRows("problems")).toMatchObject([{ id: "shared" }]);
});
