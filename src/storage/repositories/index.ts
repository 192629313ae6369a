import { drizzle } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/device/database";

import { EntryRepository } from "./entries";
import { EquipmentRepository } from "./equipment";
import { PhotoRepository } from "./photos";
import { PlantRepository } from "./plants";
import { ProblemRepository } from "./problems";
import { ProjectRepository } from "./projects";
import { SettingsRepository } from "./settings";
import { StrainRepository } from "./strains";

export interface Repositories {
  entries: EntryRepository;
  equipment: EquipmentRepository;
  photos: PhotoRepository;
  plants: PlantRepository;
  problems: ProblemRepository;
  projects: ProjectRepository;
  settings: SettingsRepository;
  strains: StrainRepository;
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
    entries: new EntryRepository(orm),
    equipment: new EquipmentRepository(orm),
    photos: new PhotoRepository(orm),
    plants: new PlantRepository(orm),
    problems: new ProblemRepository(orm),
    projects: new ProjectRepository(orm),
    settings: new SettingsRepository(orm),
    strains: new StrainRepository(orm)
  };
}
