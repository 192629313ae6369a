import { z } from "zod";

import {
  ENTRY_MEASUREMENTS,
  ENTRY_TYPES,
  hasContent,
  normalizeEntry,
  TECHNIQUES,
  WATER_KINDS,
  type EntryMeasurement
} from "../logEntry";
import { PROBLEM_CATEGORIES, SEVERITIES } from "../problem";
import {
  defineChoice,
  defineOptionalNumber,
  nameSchema,
  noteSchema,
  optionalIdSchema
} from "./fields";

const measurementFields = Object.fromEntries(
  Object.entries(ENTRY_MEASUREMENTS).map(([field, { quantity }]) => [
    field,
    defineOptionalNumber(quantity)
  ])
) as Record<EntryMeasurement, z.ZodNullable<z.ZodNumber>>;

export const entrySchema = z.transform(normalizeEntry).pipe(
  z
    .object({
      ...measurementFields,
      id: z.string(),
      projectId: z.string(),
      plantIds: z.array(z.string()),
      photoIds: z.array(z.string()),
      type: defineChoice(ENTRY_TYPES),
      at: z.iso.datetime().nullable(),
      mixId: optionalIdSchema,
      waterKind: defineChoice(WATER_KINDS).nullable(),
      technique: defineChoice(TECHNIQUES).nullable(),
      amountMode: z.enum(["total", "each"]).optional(),
      note: noteSchema
    })
    .refine(hasContent, {
      path: ["type"],
      message: "This entry is empty. Fill in something to save."
    })
);

export const problemSchema = z.object({
  category: defineChoice(PROBLEM_CATEGORIES),
  title: nameSchema,
  severity: z.literal(SEVERITIES),
  plantIds: z.array(z.string()),
  openedAt: z.iso.datetime(),
  note: noteSchema,
  photoIds: z.array(z.string())
});
