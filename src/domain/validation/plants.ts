import { z } from "zod";

import type { LocalDate } from "../calendar";
import { SEXES, STAGES, type Plant } from "../plant";
import { applyPlantDates, findDateOrderError } from "../stageHistory";
import {
  dateSchema,
  defineChoice,
  defineNumber,
  defineOptionalNumber,
  nameSchema,
  optionalIdSchema
} from "./fields";

const plantFields = z.object({
  name: nameSchema,
  count: defineNumber("itemCount"),
  strainId: optionalIdSchema,
  sex: defineChoice(SEXES),
  isKeeper: z.boolean(),
  wetWeightG: defineOptionalNumber("weight"),
  score: defineOptionalNumber("score"),
  stage: defineChoice(STAGES),
  germDate: dateSchema.nullable(),
  flowerStart: dateSchema.nullable()
});

export function createPlantSchema(plant: Plant, today: LocalDate): typeof plantFields {
  return plantFields.superRefine((values, context) => {
    const message =
      values.stage === "flower" && values.flowerStart === null
        ? "Pick the day flowering started"
        : findDateOrderError(applyPlantDates(plant, values, today));
    const field =
      values.germDate === plant.germDate || values.flowerStart !== plant.flowerStart
        ? "flowerStart"
        : "germDate";
    if (message) context.addIssue({ code: "custom", path: [field], message });
  });
}

const stageChangeFields = z.object({
  plantIds: z.array(z.string()).min(1, "Pick at least one plant"),
  stage: defineChoice(STAGES),
  date: dateSchema,
  moveToProjectId: optionalIdSchema.optional()
});

export function createStageChangeSchema(today: LocalDate): typeof stageChangeFields {
  return stageChangeFields.refine(
    ({ stage, date }) => stage === "flower" || date <= today,
    { path: ["date"], message: "Only flowering can be planned ahead" }
  );
}
