import { z } from "zod";

import { LOT_KINDS } from "../genetics/stash";
import { STRAIN_TYPES } from "../strain";
import {
  dateSchema,
  defineChoice,
  defineNumber,
  defineOptionalNumber,
  defineRequiredId,
  nameSchema,
  optionalIdSchema,
  optionalNameSchema
} from "./fields";

export const strainSchema = z.object({
  id: z.string(),
  name: nameSchema,
  type: defineChoice(STRAIN_TYPES),
  motherId: optionalIdSchema,
  fatherId: optionalIdSchema,
  breeder: optionalNameSchema,
  floweringDays: defineOptionalNumber("days")
});

export const lotSchema = z
  .object({
    id: z.string(),
    kind: defineChoice(LOT_KINDS),
    strainId: defineRequiredId("Pick a strain"),
    quantity: defineNumber("seedCount"),
    acquired: dateSchema,
    storage: optionalNameSchema
  })
  .refine(({ kind, quantity }) => kind === "pollen" || Number.isInteger(quantity), {
    path: ["quantity"],
    message: "Enter a whole number"
  });

export const pollinationSchema = z.object({
  id: z.string(),
  motherPlantId: optionalIdSchema,
  pollenLotId: defineRequiredId("Pick a pollen lot"),
  date: dateSchema
});

export const newPollinationSchema = pollinationSchema.refine(
  ({ motherPlantId }) => motherPlantId !== null,
  { path: ["motherPlantId"], message: "Pick the mother plant" }
);

export const seedCollectionSchema = z
  .object({
    seedCount: defineNumber("seedCount"),
    createsStrain: z.boolean(),
    strainName: optionalNameSchema,
    storage: optionalNameSchema
  })
  .refine(({ createsStrain, strainName }) => !createsStrain || strainName !== "", {
    path: ["strainName"],
    message: "Enter a name"
  });

export const propagationSchema = z.object({
  name: nameSchema,
  count: defineNumber("itemCount"),
  projectId: defineRequiredId("Pick a grow"),
  date: dateSchema
});
