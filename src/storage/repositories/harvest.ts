import { and, desc, eq, getTableColumns, inArray, sql } from "drizzle-orm";

import type { Instant } from "@/domain/calendar";
import type { BurpEvent, Jar, JarSummary } from "@/domain/harvest/jar";
import type { Plant } from "@/domain/plant";

import { plants } from "../schema/grows";
import { burps, jarPlants, jars } from "../schema/harvest";
import { strains } from "../schema/strains";
import { RecordRepository } from "./base";
import { matchIfSet, selectArray } from "./expressions";

export interface JarFilter {
  id?: string;
  strainId?: string;
  plantId?: string;
  status?: Jar["status"];
}

export class JarRepository extends RecordRepository<Jar> {
  protected readonly table = jars;

  /** Curing jars by their next burp, then cured jars, newest first. */
  list({ id, strainId, plantId, status }: JarFilter): Promise<JarSummary[]> {
    const plantJarIds = this.orm
      .select({ id: jarPlants.jarId })
      .from(jarPlants)
      .where(matchIfSet(jarPlants.plantId, plantId));
    const plantNames = selectArray<string>(
      sql`coalesce(${plants.name}, ${jarPlants.plantName})`,
      sql`${jarPlants} left join ${plants} on ${plants.id} = ${jarPlants.plantId} where ${jarPlants.jarId} = ${jars.id}`
    );
    return this.orm
      .select({ ...getTableColumns(jars), strainName: strains.name, plantNames })
      .from(jars)
      .leftJoin(strains, eq(strains.id, jars.strainId))
      .where(
        and(
          matchIfSet(jars.id, id),
          inArray(jars.id, plantJarIds).if(plantId),
          matchIfSet(jars.strainId, strainId),
          matchIfSet(jars.status, status)
        )
      )
      .orderBy(
        sql`case ${jars.status} when 'curing' then ${jars.nextBurpAt} end nulls last`,
        desc(jars.sealedAt),
        sql`${jars}.rowid`
      );
  }

  listNextBurps(): Promise<Pick<Jar, "id" | "label" | "nextBurpAt">[]> {
    return this.orm
      .select({ id: jars.id, label: jars.label, nextBurpAt: jars.nextBurpAt })
      .from(jars)
      .where(eq(jars.status, "curing"));
  }

  async countCured(): Promise<number> {
    return this.orm.$count(jars, eq(jars.status, "cured"));
  }

  linkPlants(jarId: string, sourcePlants: Plant[]): Promise<void> {
    return this.insertRows(
      jarPlants,
      sourcePlants.map(({ id, name }) => ({ jarId, plantId: id, plantName: name }))
    );
  }
}

export class BurpRepository extends RecordRepository<BurpEvent> {
  protected readonly table = burps;

  async findLatestTime(jarId: string): Promise<Instant | undefined> {
    const [row] = await this.orm
      .select({ at: burps.at })
      .from(burps)
      .where(eq(burps.jarId, jarId))
      .orderBy(desc(burps.at))
      .limit(1);
    return row?.at;
  }

  /** Newest first. */
  listByJar(jarId: string): Promise<BurpEvent[]> {
    return this.orm
      .select()
      .from(burps)
      .where(eq(burps.jarId, jarId))
      .orderBy(desc(burps.at));
  }
}
