import { z } from "zod";

import { EQUIPMENT_KINDS, normalizeEquipment } from "../equipment";
import { ENVIRONMENTS } from "../project";
import {
  dateSchema,
  defineChoice,
  defineOptionalNumber,
  nameSchema,
  noteSchema
} from "./fields";

const projectFields = z.object({
  name: nameSchema,
  environment: defineChoice(ENVIRONMENTS),
  startDate: dateSchema,
  latitude: defineOptionalNumber("latitude"),
  lightHours: defineOptionalNumber("lightHours"),
  lightChangeDate: dateSchema,
  perpetual: z.boolean()
});

export type ProjectValues = z.input<typeof projectFields>;

/** Clears the field of the other environment first, so a hidden field cannot fail. */
export const projectSchema = z
  .transform((values: ProjectValues): ProjectValues =>
    values.environment === "indoor"
      ? { ...values, latitude: null }
      : { ...values, lightHours: null }
  )
  .pipe(projectFields);

export const equipmentSchema = z.transform(normalizeEquipment).pipe(
  z.object({
    id: z.string(),
    projectId: z.string(),
    kind: defineChoice(EQUIPMENT_KINDS),
    name: nameSchema,
    watts: defineOptionalNumber("power"),
    airflowM3h: defineOptionalNumber("airflow"),
    volumeL: defineOptionalNumber("volume"),
    notes: noteSchema
  })
);
