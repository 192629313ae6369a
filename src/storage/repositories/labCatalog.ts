import type { Nutrient } from "@/domain/lab/nutrient";
import type { Recipe } from "@/domain/lab/recipe";
import type { Schedule } from "@/domain/lab/schedule";
import type { WaterProfile } from "@/domain/lab/waterProfile";

import { nutrients, recipes, schedules, waterProfiles } from "../schema/lab";
import { NamedRecordRepository } from "./base";

export class NutrientRepository extends NamedRecordRepository<Nutrient> {
  protected readonly table = nutrients;
}

export class WaterProfileRepository extends NamedRecordRepository<WaterProfile> {
  protected readonly table = waterProfiles;
}

export class RecipeRepository extends NamedRecordRepository<Recipe> {
  protected readonly table = recipes;
}

export class ScheduleRepository extends NamedRecordRepository<Schedule> {
  protected readonly table = schedules;
}
