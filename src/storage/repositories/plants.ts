import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  sql,
  type SQL
} from "drizzle-orm";
import { alias, type AnySQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Instant } from "@/domain/calendar";
import {
  generateNumberedNames,
  type Plant,
  type PlantSummary,
  type Stage
} from "@/domain/plant";
import { sortByName } from "@/domain/text";

import { pollinations } from "../schema/breeding";
import { plants, projects } from "../schema/grows";
import { jarPlants, jars } from "../schema/harvest";
import { entries, entryPlants } from "../schema/journal";
import { photoPlants } from "../schema/photos";
import { problemPlants, problems } from "../schema/problems";
import { strains } from "../schema/strains";
import { RecordRepository } from "./base";
import { isWatering, matchIfSet, selectScalar } from "./expressions";

export interface PlantFilter {
  ids?: string[];
  projectId?: string;
  strainId?: string;
  stages?: Stage[];
  /** Whether the plant's project is archived. */
  archived?: boolean;
}

const sourcePlants = alias(plants, "source_plants");

const yieldG = sql<number | null>`(
  select sum(${jars.dryWeightG} / (select count(*) from ${jarPlants} share where share.jar_id = ${jars.id}))
  from ${jarPlants} join ${jars} on ${jars.id} = ${jarPlants.jarId}
  where ${jarPlants.plantId} = ${plants.id})`;

/** The values of a link table's `ownerColumn` that are linked to `plantId` and to no other plant. */
function selectExclusiveOwners(ownerColumn: AnySQLiteColumn, plantId: string): SQL {
  const { table } = ownerColumn;
  return sql`(
    select ${ownerColumn} from ${table}
    where ${ownerColumn} in (select ${ownerColumn} from ${table} where plant_id = ${plantId})
    group by 1 having count(*) = 1)`;
}

export class PlantRepository extends RecordRepository<Plant> {
  protected readonly table = plants;

  async list({
    ids,
    projectId,
    strainId,
    stages,
    archived
  }: PlantFilter): Promise<PlantSummary[]> {
    const lastWatering = this.orm
      .select({ at: entryPlants.at })
      .from(entryPlants)
      .innerJoin(entries, eq(entries.id, entryPlants.entryId))
      .where(
        and(eq(entryPlants.plantId, plants.id), eq(entryPlants.type, "water"), isWatering)
      )
      .orderBy(desc(entryPlants.at))
      .limit(1);
    const latestPhoto = this.orm
      .select({ id: photoPlants.photoId })
      .from(photoPlants)
      .where(eq(photoPlants.plantId, plants.id))
      .orderBy(desc(photoPlants.at))
      .limit(1);
    const openProblems = this.orm
      .select({ count: count() })
      .from(problemPlants)
      .innerJoin(problems, eq(problems.id, problemPlants.problemId))
      .where(and(eq(problemPlants.plantId, plants.id), isNull(problems.resolvedAt)));
    const rows = await this.orm
      .select({
        ...getTableColumns(plants),
        strain: strains,
        projectName: projects.name,
        yieldG,
        sourcePlantName: sourcePlants.name,
        latestPhotoId: selectScalar<string | null>(latestPhoto),
        openProblemCount: selectScalar<number>(openProblems),
        lastWateredAt: selectScalar<Instant | null>(lastWatering)
      })
      .from(plants)
      .innerJoin(projects, eq(projects.id, plants.projectId))
      .leftJoin(sourcePlants, eq(sourcePlants.id, plants.sourcePlantId))
      .leftJoin(strains, eq(strains.id, plants.strainId))
      .where(
        and(
          ids && inArray(plants.id, ids),

          stages && inArray(plants.stage, stages),
          matchIfSet(plants.projectId, projectId),
          matchIfSet(plants.strainId, strainId),
          matchIfSet(projects.archived, archived)
        )
      );
    return sortByName(rows);
  }

  /** Without the joins and subqueries of `list`. */
  async listRecords(projectId: string): Promise<Plant[]> {
    return sortByName(
      await this.orm.select().from(plants).where(eq(plants.projectId, projectId))
    );
  }

  async findSummary(id: string): Promise<PlantSummary | null> {
    const [summary] = await this.list({ ids: [id] });
    return summary ?? null;
  }

  /** Saves `count` copies of `template`, numbered after the same-named plants of its project. */
  async saveNumberedCopies(
    template: Plant,
    count: number,
    createId: () => string
  ): Promise<void> {
    const siblings = await this.listRecords(template.projectId);
    const names = generateNumberedNames(
      template.name,
      count,
      siblings.map(({ name }) => name)
    );
    for (const name of names) await this.save({ ...template, id: createId(), name });
  }

  /** Copies the name of `plant` to the jars and pollinations that outlive it. */
  async preserveName({ id, name, strainId }: Plant): Promise<void> {
    await this.orm
      .update(pollinations)
      .set({ motherName: name, motherStrainId: strainId })
      .where(eq(pollinations.motherPlantId, id));
    await this.orm
      .update(jarPlants)
      .set({ plantName: name })
      .where(eq(jarPlants.plantId, id));
  }

  /** Also deletes the entries and problems that reference no other plant. */
  override async delete(id: string): Promise<void> {
    await this.preserveName(await this.get(id));
    await this.orm
      .delete(entries)
      .where(inArray(entries.id, selectExclusiveOwners(entryPlants.entryId, id)));
    await this.orm
      .delete(problems)
      .where(inArray(problems.id, selectExclusiveOwners(problemPlants.problemId, id)));
    await super.delete(id);
  }
}
