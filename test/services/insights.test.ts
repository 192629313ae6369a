import { splitAtGaps } from "@/domain/insights/series";
import { moveToProject } from "@/domain/plantResidence";
import { loadChartData } from "@/services/insights/chartData";
import { loadPrecedingPeriods } from "@/services/insights/precedingPeriods";

import { buildEntry, buildPlant, buildProject } from "../support/records";
import { readSensorLines, SENSOR_HEADER } from "../support/sensors";
import { openSeededServices } from "../support/testDevice";

let storage;

async function importLines(id, lines) {
  const { data } = await readSensorLines([SENSOR_HEADER, ...lines]);
  await storage.write(({ sensors }) =>
    sensors.addImport({ id, projectId: "tent", name: id }, data)
  );
}

function summarize(scope = {}) {
  return storage.read(({ statistics }) =>
    statistics.summarize({ projectId: "tent", ...scope })
  );
}

beforeEach(async () => {
  ({ storage } = await openSeededServices());
});

describe("overlapping imports", () => {
  beforeEach(async () => {
    await importLines("first", ["2027-01-05 10:00,20,50", "2027-01-05 11:00,26,50"]);
    await importLines("second", ["2027-01-05 11:00,26,50", "2027-01-05 12:00,20,50"]);
  });

  test("count a shared hour once", async () => {
    expect(await summarize()).toMatchObject({ tempC: 22, climateCount: 3 });
  });

  test("keep the shared hour when one is removed", async () => {
    await storage.write(({ sensors }) => sensors.delete("second"));
    expect(await summarize()).toMatchObject({ tempC: 23, climateCount: 2 });
  });
});

test("an hour's VPD is the mean over its readings", async () => {
  await importLines("file", ["2027-01-05 10:00,28,45", "2027-01-05 10:30,18,70"]);
  expect((await summarize()).vpdKpa).toBeCloseTo(1.349, 3);
});

test("a moved plant keeps the readings from its time in the old grow", async () => {
  await importLines("file", ["2026-12-20 10:00,10,50", "2027-01-05 10:00,26,50"]);
  await storage.write(async ({ plants, projects }) => {
    await projects.save(buildProject({ id: "other" }));
    await plants.save(moveToProject(buildPlant(), "other", new Date("2027-01-01")));
  });
  expect((await summarize({ projectId: "other", plantId: "lemon" })).tempC).toBe(10);
});

test("a plant's readings cover only its life, in local days", async () => {
  setTimeZone("America/Los_Angeles");
  await importLines("file", [
    "2026-11-30 20:00,40,50",
    "2026-12-05 20:00,20,50",
    "2026-12-20 10:00,40,50"
  ]);
  await storage.write(({ plants }) =>
    plants.save(buildPlant({ veg: "2026-12-01", dead: "2026-12-05" }))
  );
  expect((await summarize({ plantId: "lemon" })).tempC).toBe(20);
});

test("the share in range uses the band of the stage at each reading", async () => {
  await storage.write(({ plants }) =>
    plants.save(buildPlant({ veg: "2026-12-01", flower: "2027-01-05" }))
  );
  // 1.34 kPa is above the veg band and inside the flower band.
  await importLines(
    "file",
    ["04", "05", "06", "07"].map((day) => `2027-01-${day} 10:00,24,55`)
  );
  expect(
    (
      await storage.read((repositories) =>
        loadChartData(repositories, {
          projectId: "tent",
          dayCount: 7,
          today: "2027-01-07"
        })
      )
    ).vpdShare
  ).toBe(0.75);
});

test("a line is split where readings are missing", () => {
  const runs = splitAtGaps([1, 2, 3, 10, 11].map((x) => ({ x, y: 0 })));
  expect(runs.map((run) => run.map(({ x }) => x))).toEqual([
    [1, 2, 3],
    [10, 11]
  ]);
});

test("a problem compares two consecutive periods of ten days", async () => {
  await importLines("file", [
    "2026-12-17 10:00,1,50",
    "2026-12-20 10:00,20,50",
    "2027-01-02 10:00,28,50",
    "2027-01-08 10:00,1,50"
  ]);
  const periods = await storage.read((repositories) =>
    loadPrecedingPeriods(repositories, {
      projectId: "tent",
      plantIds: [],
      openedAt: "2027-01-07T12:00:00.000Z"
    })
  );
  expect(periods).toMatchObject({ earlier: { tempC: 20 }, recent: { tempC: 28 } });
});

test.each([
  ["CREME suss", 1],
  ["brûlée", 1],
  ["50%", 1],
  ["5_%", 0],
  ["creme lemon", 0]
])("searching for %p finds %d notes", async (query, expectedCount) => {
  await storage.write(({ entries }) =>
    entries.save(buildEntry({ note: "Süß, like Crème Brûlée at 50%" }))
  );
  expect(await storage.read(({ search }) => search.findMatches(query))).toHaveLength(
    expectedCount
  );
});

test("a reservoir check and a top-up on one day are charted separately", async () => {
  await storage.write(async ({ entries }) => {
    await entries.save(
      buildEntry({ id: "check", type: "water", waterKind: "reservoirCheck", ecMs: 1.9 })
    );
    await entries.save(
      buildEntry({ id: "topUp", type: "water", waterKind: "topUp", ecMs: 1.1 })
    );
  });
  const { series } = await storage.read((repositories) =>
    loadChartData(repositories, { projectId: "tent", dayCount: 7, today: "2027-01-07" })
  );
  expect(series).toMatchObject({ reservoirEcMs: [{ y: 1.9 }], ecMs: [{ y: 1.1 }] });
});
