import * as fc from "fast-check";

import { addCalendarDays, toLocalDate } from "@/domain/calendar";
import { listKeys } from "@/domain/collections";
import { mergeEdit } from "@/domain/edits";
import { createPlant, generateNumberedNames, isActive, STAGES } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { describeOutlook } from "@/domain/plantText";
import { getProjectProgress } from "@/domain/projectProgress";
import { applyPlantDates, changeStage } from "@/domain/stageHistory";
import { createPlantSchema } from "@/domain/validation/plants";

import { assertProperty } from "../support/property";
import { buildPlant, buildProject } from "../support/records";

const TODAY = "2027-01-20";

describe("flower day", () => {
  test.each([
    ["Europe/Berlin", "2027-03-20", "2027-03-29T22:30:00Z"],
    ["Europe/Berlin", "2027-10-25", "2027-11-04T22:30:00Z"],
    ["America/Los_Angeles", "2027-07-01", "2027-07-12T01:00:00Z"]
  ])("in %s, %s is day 11 at %s", (timeZone, flower, now) => {
    setTimeZone(timeZone);
    expect(getPlantProgress(buildPlant({ flower }), toLocalDate(now)).label).toBe(
      "Flower day 11"
    );
  });

  test("is absent without a flowering start", () => {
    expect(getPlantProgress(buildPlant({ veg: "2027-01-03" }), TODAY)).toMatchObject({
      flowerDay: null,
      label: "Veg day 18"
    });
  });

  test.each(["drying", "dead"])("stops when the plant is %s", (stage) => {
    expect(
      getPlantProgress(buildPlant({ flower: "2027-01-01", [stage]: "2027-01-10" }), TODAY)
        .flowerDay
    ).toBe(10);
  });

  test("counts down to a future start", () => {
    expect(
      describeOutlook(buildPlant({ veg: "2027-01-01", flower: "2027-01-23" }), TODAY)
    ).toBe("Flowering starts in 3 days");
  });
});

describe("stage changes", () => {
  const flowering = buildPlant({ veg: "2026-12-01", flower: "2027-01-01" });

  test("a return to veg clears the flowering start", () => {
    expect(changeStage(flowering, { stage: "veg", date: TODAY }, TODAY)).toMatchObject({
      stage: "veg",
      flowerStart: null
    });
  });

  test("a plant that is already flowering keeps its start", () => {
    expect(
      changeStage(flowering, { stage: "flower", date: TODAY }, TODAY).flowerStart
    ).toBe("2027-01-01");
  });

  test("a change dated before the previous one is rejected", () => {
    expect(() =>
      changeStage(flowering, { stage: "drying", date: "2026-12-20" }, TODAY)
    ).toThrow("Drying (20 Dec 2026) can't come before flower (1 Jan 2027)");
  });

  test("death cancels a planned flowering start", () => {
    const planned = buildPlant({ veg: "2026-12-01", flower: "2027-02-01" });
    expect(changeStage(planned, { stage: "dead", date: TODAY }, TODAY)).toMatchObject({
      stage: "dead",
      flowerStart: null
    });
  });

  test("the projected fields agree with any sequence of changes", () => {
    assertProperty(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...listKeys(STAGES)), fc.nat(30))),
        (steps) => {
          let plant = buildPlant();
          let date = TODAY;
          for (const [stage, dayCount] of steps) {
            date = addCalendarDays(date, dayCount);
            plant = changeStage(plant, { stage, date }, date);
            expect(plant.stage).toBe(stage);
            expect(plant.flowerStart === null).toBe(
              getPlantProgress(plant, date).flowerDay === null
            );
            if (isActive(plant)) expect(plant.harvestDate).toBeNull();
          }
        }
      )
    );
  });
});

describe("the plant form's dates", () => {
  test("a flowering start becomes a dated change to flower", () => {
    const plant = applyPlantDates(
      createPlant("id", "tent"),
      { stage: "flower", germDate: "2026-12-01", flowerStart: "2027-01-10" },
      TODAY
    );
    expect(plant.stageChanges).toEqual([
      { stage: "veg", date: "2026-12-01" },
      { stage: "flower", date: "2027-01-10" }
    ]);
  });

  test("a harvested plant's flowering start can be corrected", () => {
    const harvested = buildPlant({ flower: "2026-11-01", drying: "2027-01-05" });
    expect(
      applyPlantDates(harvested, { ...harvested, flowerStart: "2026-10-28" }, TODAY)
        .stageChanges
    ).toEqual([
      { stage: "flower", date: "2026-10-28" },
      { stage: "drying", date: "2027-01-05" }
    ]);
  });

  test("unchanged values leave the history unchanged", () => {
    const plant = buildPlant({
      seedling: "2026-11-01",
      veg: "2026-11-12",
      flower: "2027-01-01"
    });
    expect(applyPlantDates(plant, plant, TODAY)).toEqual(plant);
  });

  test("flowering before germination is a validation error", () => {
    const plant = createPlant("id", "tent");
    const { error } = createPlantSchema(plant, TODAY).safeParse({
      ...plant,
      name: "A",
      count: 1,
      stage: "flower",
      germDate: "2027-01-10",
      flowerStart: "2027-01-01"
    });
    expect(error.issues).toMatchObject([
      { path: ["flowerStart"], message: expect.stringContaining("can't come before") }
    ]);
  });
});

describe("a grow's progress", () => {
  test("shows the most advanced active plant and counts the others", () => {
    const plants = [
      { veg: "2026-10-01" },
      { flower: "2026-12-29" },
      { flower: "2027-01-15" },
      { drying: "2027-01-01" }
    ].map((dates) => buildPlant(dates));
    expect(getProjectProgress(buildProject(), plants, TODAY)).toMatchObject({
      label: "Flower day 23",
      otherPlantsLabel: "1 in flower, 1 in veg"
    });
  });

  test("shows the day since its start when no plant is active", () => {
    expect(
      getProjectProgress(buildProject({ startDate: "2027-01-11" }), [], TODAY).label
    ).toBe("Day 10");
  });
});

test("numbered names continue after the existing ones", () => {
  expect(generateNumberedNames("Lemon", 2, ["Lemon 3", "Lemon Drift 9"])).toEqual([
    "Lemon 4",
    "Lemon 5"
  ]);
});

test("editing a harvested plant back to veg keeps its flowering in the history", () => {
  const harvested = buildPlant({ flower: "2026-11-01", drying: "2027-01-05" });
  const { stageChanges } = applyPlantDates(
    harvested,
    { stage: "veg", germDate: null, flowerStart: null },
    TODAY
  );
  expect(stageChanges.map(({ stage }) => stage)).toEqual(["flower", "drying", "veg"]);
});

test("a rename keeps a stage change that was made while the form was open", () => {
  const original = buildPlant();
  const current = changeStage(original, { stage: "done", date: TODAY }, TODAY);
  expect(
    mergeEdit(current, { original, edited: { ...original, name: "Renamed" } })
  ).toEqual({ ...current, name: "Renamed" });
});
