import { z } from "zod";

import { MAX_RATING } from "../harvest/profile";
import {
  dateSchema,
  defineNumber,
  defineOptionalNumber,
  nameSchema,
  optionalIdSchema,
  optionalNameSchema
} from "./fields";

const harvestFields = z.object({
  plantIds: z.array(z.string()).min(1, "Pick at least one plant"),
  cutDate: dateSchema,
  wetWeightG: defineOptionalNumber("weight"),
  isJarred: z.boolean(),
  dryWeightG: defineOptionalNumber("weight"),
  jarCount: defineNumber("itemCount"),
  label: optionalNameSchema,
  sealedAt: z.iso.datetime().nullable()
});

export type Harvest = z.output<typeof harvestFields>;
type HarvestInput = z.input<typeof harvestFields>;

/** Resets the jarring fields while they are hidden, so that they cannot fail. */
export const harvestSchema = z
  .transform((values: HarvestInput): HarvestInput =>
    values.isJarred ? values : { ...values, dryWeightG: null, jarCount: 1, label: "" }
  )
  .pipe(
    harvestFields
      .refine(({ isJarred, dryWeightG }) => !isJarred || dryWeightG !== null, {
        path: ["dryWeightG"],
        message: "Enter the dry weight"
      })
      .refine(
        ({ wetWeightG, dryWeightG }) => (dryWeightG ?? 0) <= (wetWeightG ?? Infinity),
        { path: ["dryWeightG"], message: "That is more than the wet weight" }
      )
  );

export const jarSchema = z
  .object({
    label: nameSchema,
    strainId: optionalIdSchema,
    dryWeightG: defineNumber("weight"),
    remainingG: defineOptionalNumber("weight"),
    sealedAt: z.iso.datetime(),
    burpIntervalH: defineOptionalNumber("burpInterval")
  })
  .transform((values) => ({
    ...values,
    remainingG: values.remainingG ?? values.dryWeightG
  }))
  .refine(({ remainingG, dryWeightG }) => remainingG <= dryWeightG, {
    path: ["remainingG"],
    message: "That is more than went in"
  });

export const burpSchema = z.object({ humidityPct: defineOptionalNumber("percent") });

const ratingsSchema = z.record(z.string(), z.number().min(0).max(MAX_RATING));

export const profileSchema = z.object({ aroma: ratingsSchema, effect: ratingsSchema });
