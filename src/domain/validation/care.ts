import { z } from "zod";

import { TASK_KINDS } from "../task";
import {
  dateSchema,
  defineChoice,
  defineNumber,
  defineOptionalNumber,
  nameSchema,
  noteSchema,
  optionalIdSchema,
  optionalNameSchema
} from "./fields";

export const taskSchema = z
  .object({
    kind: defineChoice(TASK_KINDS),
    title: optionalNameSchema,
    plantId: optionalIdSchema,
    dueDate: dateSchema,
    repeatDays: defineOptionalNumber("days")
  })
  .refine(({ kind, title }) => kind === "watering" || title !== "", {
    path: ["title"],
    message: "Enter a title"
  })
  .refine(({ kind, repeatDays }) => kind !== "watering" || repeatDays !== null, {
    path: ["repeatDays"],
    message: "Enter how often"
  });

export const soilBatchSchema = z.object({
  name: nameSchema,
  recipe: noteSchema,
  mixedDate: dateSchema,
  cureDays: defineNumber("days")
});
