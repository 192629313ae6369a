import { getCrossName, getPollinationStatus } from "@/domain/genetics/pollination";
import { getExpectedHarvest } from "@/domain/plantProgress";
import { createStrain } from "@/domain/strain";
import {
  collectSeeds,
  listPollinations,
  savePollination
} from "@/services/genetics/pollinations";
import { sowSeeds } from "@/services/genetics/propagation";

import { buildLot, buildPlant } from "../support/records";
import { openSeededServices } from "../support/testDevice";

const POLLINATION = {
  id: "cross",
  motherPlantId: "lemon",
  pollenLotId: "lot",
  date: "2027-01-07"
};

let services;

function writeWith(operation, argument) {
  return services.storage.write((repositories) =>
    operation(repositories, argument, services.device)
  );
}

async function getLotQuantity() {
  return (await services.storage.read(({ stash }) => stash.get("lot"))).quantity;
}

async function getFirstNotificationTime() {
  await services.reconciler.reconcile();
  return services.device.notifier.pending[0]?.at;
}

beforeEach(async () => {
  services = await openSeededServices();
  await writeWith(async ({ strains, stash }) => {
    await strains.save(createStrain("pine", "Pine"));
    await stash.save(buildLot());
  });
});

test("ten pollinations leave 0.10 g of pollen exactly empty", async () => {
  for (let index = 0; index < 10; index++)
    await writeWith(savePollination, { ...POLLINATION, id: String(index) });
  expect(await getLotQuantity()).toBe(0);
});

test("editing a pollination deducts no more pollen", async () => {
  await writeWith(savePollination, POLLINATION);
  await writeWith(savePollination, { ...POLLINATION, date: "2027-01-05" });
  expect(await getLotQuantity()).toBe(0.09);
});

test("editing the date moves the reminder to 09:00 on day 40, across a clock change", async () => {
  setTimeZone("Europe/Berlin");
  await writeWith(savePollination, POLLINATION);
  await services.reconciler.reconcile();
  await writeWith(savePollination, { ...POLLINATION, date: "2027-09-25" });
  expect(await getFirstNotificationTime()).toBe("2027-11-04T08:00:00.000Z");
});

test("deleting a pollination cancels its reminder", async () => {
  await writeWith(savePollination, POLLINATION);
  await services.reconciler.reconcile();
  await writeWith(({ pollinations }) => pollinations.delete("cross"));
  expect(await getFirstNotificationTime()).toBeUndefined();
});

test("a pollination keeps the last name of its deleted mother", async () => {
  await writeWith(savePollination, POLLINATION);
  await writeWith(({ plants }) => plants.update("lemon", { name: "Renamed" }));
  await writeWith(({ plants }) => plants.delete("lemon"));
  expect((await services.storage.read(listPollinations)).map(getCrossName)).toEqual([
    "Renamed × Pine"
  ]);
});

test.each([
  ["2027-02-15", "pending"],
  ["2027-02-16", "mature"]
])("on %s the status is %s", (today, expected) => {
  expect(getPollinationStatus({ ...POLLINATION, seedCount: null }, today)).toBe(expected);
});

test("sowing more seeds than the lot holds is rejected", async () => {
  await writeWith(({ stash }) => stash.save(buildLot({ kind: "seed", quantity: 2 })));
  await expect(
    writeWith(sowSeeds, {
      sourceId: "lot",
      name: "Pine",
      count: 3,
      projectId: "tent",
      date: "2027-01-07"
    })
  ).rejects.toThrow("only 2 seeds");
});

test.each([
  ["hybrid", "2027-03-02"],
  ["auto", "2027-01-30"]
])("a %s strain of 60 days is expected on %s", (type, expected) => {
  const plant = buildPlant(
    { veg: "2026-12-01", flower: "2027-01-01" },
    { germDate: "2026-12-01" }
  );
  expect(getExpectedHarvest({ ...plant, strain: { type, floweringDays: 60 } })).toBe(
    expected
  );
});

test("collecting again corrects the seed lot", async () => {
  await writeWith(savePollination, POLLINATION);
  const [pollination] = await services.storage.read(listPollinations);
  for (const seedCount of [30, 32])
    await writeWith(collectSeeds, {
      pollination,
      seedCount,
      createsStrain: true,
      strainName: "Cross",
      storage: ""
    });
  expect(await services.storage.read(({ stash }) => stash.list())).toMatchObject([
    { kind: "seed", quantity: 32 },
    { kind: "pollen" }
  ]);
});
