import { addCalendarDays, getDayStart } from "@/domain/calendar";
import { calculateYield } from "@/domain/harvest/yield";
import { createStrain } from "@/domain/strain";
import { savePollination } from "@/services/genetics/pollinations";
import { saveJar } from "@/services/harvest/jars";
import { recordHarvest } from "@/services/harvest/recordHarvest";

import { buildJar, buildLot, buildPlant } from "../support/records";
import { openSeededServices, openTestServices } from "../support/testDevice";

const HARVEST = {
  plantIds: ["lemon", "pine"],
  cutDate: "2026-12-28",
  wetWeightG: 400,
  isJarred: true,
  dryWeightG: 90,
  jarCount: 3,
  label: "Mix",
  sealedAt: null
};

async function openHarvestedDiary(overrides = {}) {
  const services = await openSeededServices();
  await services.storage.write(async (repositories) => {
    await repositories.plants.save(buildPlant(undefined, { id: "pine", name: "Pine" }));
    await recordHarvest(repositories, { ...HARVEST, ...overrides }, services.device);
  });
  return services;
}

test("the cut alone leaves the plants drying, with the wet weight shared", async () => {
  const { storage } = await openHarvestedDiary({ isJarred: false });
  expect(await storage.read(({ plants }) => plants.get("lemon"))).toMatchObject({
    stage: "drying",
    harvestDate: "2026-12-28",
    wetWeightG: 200
  });
});

test("jars shared by two plants count once toward the yield", async () => {
  const { storage } = await openHarvestedDiary();
  const lights = [{ projectId: "tent", watts: 180 }];
  expect(
    calculateYield(await storage.read(({ plants }) => plants.list({})), lights)
  ).toEqual({ totalG: 90, perPlantG: 45, perWattG: 0.5 });
});

test("deleting a plant keeps its name on the jar and the other plant's share", async () => {
  const { storage } = await openHarvestedDiary({ jarCount: 1 });
  await storage.write(({ plants }) => plants.delete("pine"));
  expect(await storage.read(({ jars }) => jars.list({}))).toMatchObject([
    { plantNames: ["Lemon", "Pine"] }
  ]);
  expect(await storage.read(({ plants }) => plants.list({}))).toMatchObject([
    { yieldG: 45 }
  ]);
});

test("quiet hours move a burp's notification but not its due time", async () => {
  const { storage, reconciler, device } = await openTestServices();
  await storage.write((repositories) =>
    saveJar(repositories, buildJar({ burpIntervalH: 13 }))
  );
  await reconciler.reconcile();
  expect((await storage.read(({ jars }) => jars.get("jar"))).nextBurpAt).toBe(
    "2027-01-07T23:00:00.000Z"
  );
  expect(device.notifier.pending[0].at).toBe("2027-01-08T07:00:00.000Z");
});

test.each([30, 300])(
  "%d jars stay within the notification limit and keep a pollination's reminder",
  async (jarCount) => {
    const { storage, reconciler, device } = await openSeededServices();
    await storage.write(async (repositories) => {
      await repositories.strains.save(createStrain("pine", "Pine"));
      await repositories.stash.save(buildLot());
      await savePollination(repositories, {
        id: "cross",
        motherPlantId: "lemon",
        pollenLotId: "lot",
        date: "2027-01-07"
      });
      for (let index = 0; index < jarCount; index++) {
        await saveJar(
          repositories,
          buildJar({
            id: `jar-${index}`,
            sealedAt: getDayStart(addCalendarDays("2027-01-07", -index)),
            burpIntervalH: 26 * index + 14
          })
        );
      }
    });
    await reconciler.reconcile();

    expect(device.notifier.pending.length).toBeLessThanOrEqual(60);
    expect(device.notifier.pending).toContainEqual(
      expect.objectContaining({
        at: "2027-02-16T09:00:00.000Z",
        target: { kind: "pollination", id: "cross" }
      })
    );
  }
);
