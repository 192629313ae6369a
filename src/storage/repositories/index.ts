import { drizzle } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/device/database";

import { PollinationRepository, StashRepository } from "./breeding";
import { SoilBatchRepository, TaskRepository } from "./care";
import { EntryRepository } from "./entries";
import { EquipmentRepository } from "./equipment";
import { BurpRepository, JarRepository } from "./harvest";
import {
  NutrientRepository,
  RecipeRepository,
  ScheduleRepository,
  WaterProfileRepository
} from "./labCatalog";
import { MixRepository } from "./mixes";
import { NotificationRepository } from "./notifications";
import { PhotoRepository } from "./photos";
import { PlantRepository } from "./plants";
import { ProblemRepository } from "./problems";
import { ProjectRepository } from "./projects";
import { SearchRepository } from "./search";
import { SensorRepository } from "./sensors";
import { SettingsRepository } from "./settings";
import { StatisticsRepository } from "./statistics";
import { StrainRepository } from "./strains";

export interface Repositories {
  burps: BurpRepository;
  entries: EntryRepository;
  statistics: StatisticsRepository;
  equipment: EquipmentRepository;
  jars: JarRepository;
  mixes: MixRepository;
  notifications: NotificationRepository;
  nutrients: NutrientRepository;
  photos: PhotoRepository;
  plants: PlantRepository;
  pollinations: PollinationRepository;
  problems: ProblemRepository;
  projects: ProjectRepository;
  recipes: RecipeRepository;
  schedules: ScheduleRepository;
  search: SearchRepository;
  sensors: SensorRepository;
  settings: SettingsRepository;
  soilBatches: SoilBatchRepository;
  stash: StashRepository;
  strains: StrainRepository;
  tasks: TaskRepository;
  waterProfiles: WaterProfileRepository;
}

export function createRepositories(connection: SqlConnection): Repositories {
  // The callback always returns a row list, so repositories do not use drizzle's `get()`.
  const orm = drizzle(
    async (statement, parameters) => ({
      rows: await connection.runQuery(statement, parameters)
    }),
    undefined,
    { casing: "snake_case" }
  );
  return {
    burps: new BurpRepository(orm),
    entries: new EntryRepository(orm),
    statistics: new StatisticsRepository(orm),
    equipment: new EquipmentRepository(orm),
    jars: new JarRepository(orm),
    mixes: new MixRepository(orm),
    notifications: new NotificationRepository(orm),
    nutrients: new NutrientRepository(orm),
    photos: new PhotoRepository(orm),
    plants: new PlantRepository(orm),
    pollinations: new PollinationRepository(orm),
    problems: new ProblemRepository(orm),
    projects: new ProjectRepository(orm),
    recipes: new RecipeRepository(orm),
    schedules: new ScheduleRepository(orm),
    search: new SearchRepository(orm),
    sensors: new SensorRepository(orm),
    settings: new SettingsRepository(orm),
    soilBatches: new SoilBatchRepository(orm),
    stash: new StashRepository(orm),
    strains: new StrainRepository(orm),
    tasks: new TaskRepository(orm),
    waterProfiles: new WaterProfileRepository(orm)
  };
}
