import {
  and,
  countDistinct,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL
} from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Instant } from "@/domain/calendar";
import { ACTIVE_STAGES } from "@/domain/plant";
import type { Project, ProjectSummary } from "@/domain/project";

import { tasks } from "../schema/care";
import { equipment, plants, projects } from "../schema/grows";
import { entries, entryPlants } from "../schema/journal";
import { photos } from "../schema/photos";
import { problems } from "../schema/problems";
import { sensorImports } from "../schema/sensors";
import { RecordRepository } from "./base";
import { isWatering, selectScalar } from "./expressions";

/** What deleting a project removes. */
export interface ProjectContents {
  plantCount: number;
  equipmentCount: number;
  entryCount: number;
  problemCount: number;
  taskCount: number;
  importCount: number;
  photoCount: number;
  /** Plants now in another project that have entries in this one. */
  movedPlantCount: number;
}

export class ProjectRepository extends RecordRepository<Project> {
  protected readonly table = projects;

  list(): Promise<Project[]> {
    return this.orm
      .select()
      .from(projects)
      .orderBy(projects.archived, desc(projects.startDate));
  }

  listSummaries(archived: boolean): Promise<ProjectSummary[]> {
    return this.selectSummaries(eq(projects.archived, archived));
  }

  listSummariesById(ids: string[]): Promise<ProjectSummary[]> {
    return this.selectSummaries(inArray(projects.id, ids));
  }

  async findSummary(id: string): Promise<ProjectSummary | null> {
    const [summary] = await this.selectSummaries(eq(projects.id, id));
    return summary ?? null;
  }

  async countArchived(): Promise<number> {
    return this.orm.$count(projects, eq(projects.archived, true));
  }

  async countContents(id: string): Promise<ProjectContents> {
    const plantIds = this.orm
      .select({ id: plants.id })
      .from(plants)
      .where(eq(plants.projectId, id));
    const [moved] = await this.orm
      .select({ count: countDistinct(plants.id) })
      .from(entries)
      .innerJoin(entryPlants, eq(entryPlants.entryId, entries.id))
      .innerJoin(plants, eq(plants.id, entryPlants.plantId))
      .where(and(eq(entries.projectId, id), ne(plants.projectId, id)));
    return {
      plantCount: await this.orm.$count(plants, eq(plants.projectId, id)),
      equipmentCount: await this.orm.$count(equipment, eq(equipment.projectId, id)),
      entryCount: await this.orm.$count(entries, eq(entries.projectId, id)),
      problemCount: await this.orm.$count(problems, eq(problems.projectId, id)),
      taskCount: await this.orm.$count(
        tasks,
        or(eq(tasks.projectId, id), inArray(tasks.plantId, plantIds))
      ),
      importCount: await this.orm.$count(sensorImports, eq(sensorImports.projectId, id)),
      photoCount: await this.orm.$count(photos, eq(photos.projectId, id)),
      movedPlantCount: moved?.count ?? 0
    };
  }

  private selectSummaries(condition: SQL): Promise<ProjectSummary[]> {
    // Null for a project without plants.
    const hasActivePlant = this.orm
      .select({ value: sql`max(${inArray(plants.stage, ACTIVE_STAGES)})` })
      .from(plants)
      .where(eq(plants.projectId, projects.id));
    const isClimate = eq(entries.type, "climate");

    return this.orm
      .select({
        ...getTableColumns(projects),
        hasEnded: sql`${hasActivePlant} is 0`.mapWith(Boolean),
        lastClimateAt: this.selectFromLatestEntry<Instant>(entries.at, isClimate),
        openProblemCount: this.orm.$count(
          problems,
          and(eq(problems.projectId, projects.id), isNull(problems.resolvedAt))
        ),
        tempC: this.selectFromLatestEntry<number>(entries.tempC, isClimate),
        humidityPct: this.selectFromLatestEntry<number>(entries.humidityPct, isClimate),
        lastWateredAt: this.selectFromLatestEntry<Instant>(entries.at, isWatering)
      })
      .from(projects)
      .where(condition)
      .orderBy(desc(projects.startDate), projects.name);
  }

  private selectFromLatestEntry<Value>(
    column: SQLiteColumn,
    condition?: SQL
  ): SQL<Value | null> {
    return selectScalar(
      this.orm
        .select({ column })
        .from(entries)
        .where(and(eq(entries.projectId, projects.id), condition))
        .orderBy(desc(entries.at))
        .limit(1)
    );
  }
}
