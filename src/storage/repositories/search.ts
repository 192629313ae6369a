import { and, desc, eq, inArray, isNotNull, sql } from "drizzle-orm";

import type { Instant } from "@/domain/calendar";
import { normalizeText } from "@/domain/text";

import { plants, projects } from "../schema/grows";
import { jars } from "../schema/harvest";
import { entries } from "../schema/journal";
import { problems } from "../schema/problems";
import { strains } from "../schema/strains";
import { Repository } from "./base";

export const MAX_RESULTS_PER_KIND = 50;

export const RESULT_KINDS = {
  plant: "Plants",
  strain: "Strains",
  jar: "Jars",
  problem: "Problems",
  entry: "Notes"
};

export interface SearchResult {
  kind: keyof typeof RESULT_KINDS;
  id: string;
  title: string;
  detail: string;
  at?: Instant;
}

export class SearchRepository extends Repository {
  /** Returns the records that contain every word of `query`, ignoring case and diacritics. */
  async findMatches(query: string): Promise<SearchResult[]> {
    const words = [...new Set(normalizeText(query).split(/\s+/))];

    function selectMatches(
      kind: SearchResult["kind"],
      rows: Omit<SearchResult, "kind">[],
      searchesDetail = false
    ): SearchResult[] {
      return rows
        .filter(({ title, detail }) => {
          const text = normalizeText(searchesDetail ? `${title} ${detail}` : title);
          return words.every((word) => text.includes(word));
        })
        .slice(0, MAX_RESULTS_PER_KIND)
        .map((row) => ({ ...row, kind }));
    }

    // These tables hold hundreds of rows. Only entries need a stored search column.
    const { orm } = this;
    return [
      ...selectMatches(
        "plant",
        await orm
          .select({ id: plants.id, title: plants.name, detail: projects.name })
          .from(plants)
          .innerJoin(projects, eq(projects.id, plants.projectId))
      ),
      ...selectMatches(
        "strain",
        await orm
          .select({ id: strains.id, title: strains.name, detail: strains.breeder })
          .from(strains),
        true
      ),
      ...selectMatches(
        "jar",
        await orm
          .select({
            id: jars.id,
            title: jars.label,
            detail: jars.status,
            at: jars.sealedAt
          })
          .from(jars)
      ),
      ...selectMatches(
        "problem",
        await orm
          .select({
            id: problems.id,
            title: problems.title,
            detail: problems.note,
            at: problems.openedAt
          })
          .from(problems),
        true
      ),
      ...(await this.findNotes(words))
    ];
  }

  private findNotes(words: string[]): Promise<SearchResult[]> {
    const newestMatches = this.orm
      .select({ rowId: sql`rowid` })
      .from(entries)
      .where(
        and(
          isNotNull(entries.searchText),
          ...words.map((word) => sql`instr(${entries.searchText}, ${word})`)
        )
      )
      .orderBy(desc(entries.at))
      .limit(MAX_RESULTS_PER_KIND);
    return this.orm
      .select({
        kind: sql<"entry">`'entry'`,
        id: entries.id,
        title: entries.note,
        detail: projects.name,
        at: entries.at
      })
      .from(entries)
      .innerJoin(projects, eq(projects.id, entries.projectId))
      .where(inArray(sql`${entries}.rowid`, newestMatches))
      .orderBy(desc(entries.at));
  }
}
