import { findCurrentStep, listCurrentFeeds } from "@/domain/lab/schedule";
import { changeStage } from "@/domain/stageHistory";

import { buildPlant } from "../support/records";

const schedule = {
  id: "coco",
  name: "Coco",
  steps: [
    { label: "", recipeId: "starter", weeks: 1, stage: null },
    { label: "", recipeId: "veg", weeks: 2, stage: null },
    { label: "", recipeId: "stretch", weeks: 3, stage: "flower" },
    { label: "", recipeId: "bloom", weeks: 4, stage: "flower" }
  ]
};

const plant = buildPlant({ veg: "2027-01-01", flower: "2027-03-01" });

test.each([
  ["2026-12-31", undefined],
  ["2027-01-07", "starter"],
  ["2027-01-08", "veg"],
  ["2027-02-28", "veg"],
  ["2027-03-01", "stretch"],
  ["2027-03-21", "stretch"],
  ["2027-03-22", "bloom"],
  ["2027-12-01", "bloom"]
])("the recipe on %s is %s", (today, expected) => {
  expect(findCurrentStep(schedule, "2027-01-01", plant, today)?.recipeId).toBe(expected);
});

test("a plant that returns to veg leaves the flower steps", () => {
  const revegged = changeStage(plant, { stage: "veg", date: "2027-04-01" }, "2027-04-01");
  expect(findCurrentStep(schedule, "2027-01-01", revegged, "2027-04-02").recipeId).toBe(
    "veg"
  );
});

test("a plant's own schedule overrides its grow's", () => {
  const lateStarter = { ...plant, scheduleId: "coco", scheduleStart: "2027-01-20" };
  const feeds = listCurrentFeeds(
    { scheduleId: "coco", scheduleStart: "2027-01-01" },
    [plant, lateStarter],
    [schedule],
    "2027-01-21"
  );
  expect(feeds.map(({ step }) => step.recipeId)).toEqual(["veg", "starter"]);
});
