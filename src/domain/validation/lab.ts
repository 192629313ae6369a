import { z } from "zod";

import { normalizeMixerValues } from "../lab/mixer";
import { NUTRIENT_FORMS } from "../lab/nutrient";
import { ACTIVE_STAGES } from "../plant";
import {
  dateSchema,
  defineChoice,
  defineNumber,
  defineOptionalNumber,
  definePositiveNumber,
  defineRequiredId,
  nameSchema,
  optionalIdSchema,
  optionalNameSchema
} from "./fields";

const percentOrZero = defineOptionalNumber("percent").transform((value) => value ?? 0);

export const nutrientSchema = z
  .object({
    id: z.string(),
    name: nameSchema,
    form: defineChoice(NUTRIENT_FORMS),
    n: percentOrZero,
    p: percentOrZero,
    k: percentOrZero,
    ecPerMlPerL: defineOptionalNumber("strength"),
    bottleMl: definePositiveNumber("liquidStock"),
    remainingMl: defineOptionalNumber("liquidStock")
  })
  .transform((values) => ({
    ...values,
    remainingMl: values.remainingMl ?? values.bottleMl
  }))
  .refine(({ remainingMl, bottleMl }) => remainingMl <= bottleMl, {
    path: ["remainingMl"],
    message: "That is more than it holds"
  });

export const strengthMeasurementSchema = z
  .object({
    mlPerL: definePositiveNumber("liquidDose"),
    ecBefore: defineNumber("ec"),
    ecAfter: defineNumber("ec")
  })
  .refine(({ ecBefore, ecAfter }) => ecAfter >= ecBefore, {
    path: ["ecAfter"],
    message: "This can't be lower than the reading before"
  });

export const waterProfileSchema = z.object({
  id: z.string(),
  name: nameSchema,
  baseEc: defineNumber("ec"),
  ph: defineOptionalNumber("ph")
});

const dosesSchema = z
  .array(z.object({ nutrientId: z.string(), mlPerL: defineNumber("liquidDose") }))
  .min(1, "Add at least one product");

export const recipeSchema = z.object({
  id: z.string(),
  name: nameSchema,
  targetEc: defineOptionalNumber("ec"),
  items: dosesSchema
});

export const scheduleSchema = z.object({
  id: z.string(),
  name: nameSchema,
  steps: z
    .array(
      z.object({
        label: optionalNameSchema,
        weeks: defineNumber("weeks"),
        recipeId: defineRequiredId("Pick a recipe"),
        stage: z.literal(ACTIVE_STAGES).nullable()
      })
    )
    .min(1)
});

export const scheduleAssignmentSchema = z.object({
  scheduleId: optionalIdSchema,
  scheduleStart: dateSchema
});

export const mixerSchema = z.transform(normalizeMixerValues).pipe(
  z
    .object({
      recipeId: optionalIdSchema,
      waterProfileId: optionalIdSchema,
      isTopUp: z.boolean(),
      volumeL: defineOptionalNumber("volume"),
      targetEc: defineOptionalNumber("ec"),
      currentVolumeL: defineOptionalNumber("volume"),
      currentEc: defineOptionalNumber("ec"),
      finalVolumeL: defineOptionalNumber("volume"),
      finalEc: defineOptionalNumber("ec"),
      items: dosesSchema
    })
    .refine(({ isTopUp, volumeL }) => isTopUp || (volumeL ?? 0) > 0, {
      path: ["volumeL"],
      message: "Enter the volume"
    })
    .refine(({ isTopUp, currentVolumeL }) => !isTopUp || currentVolumeL !== null, {
      path: ["currentVolumeL"],
      message: "Enter the volume"
    })
    .refine(
      ({ isTopUp, currentVolumeL, finalVolumeL }) =>
        !isTopUp || (finalVolumeL ?? 0) > (currentVolumeL ?? 0),
      { path: ["finalVolumeL"], message: "Enter more than is there now" }
    )
);

export const mixReadingsSchema = z.object({
  measuredPh: defineOptionalNumber("ph"),
  measuredEc: defineOptionalNumber("ec"),
  projectId: optionalIdSchema
});
