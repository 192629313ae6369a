import { desc, eq, getTableColumns, inArray, isNotNull, sql } from "drizzle-orm";

import type { Problem, ProblemSummary } from "@/domain/problem";

import { plants } from "../schema/grows";
import { photos } from "../schema/photos";
import { problemPlants, problems } from "../schema/problems";
import { RecordRepository } from "./base";
import { selectArray } from "./expressions";

const linkedPlants = sql`${problemPlants} join ${plants} on ${plants.id} = ${problemPlants.plantId} where ${problemPlants.problemId} = ${problems.id}`;

const summaryColumns = {
  ...getTableColumns(problems),
  plantIds: selectArray<string>(plants.id, linkedPlants),
  plantNames: selectArray<string>(plants.name, linkedPlants),
  photoIds: selectArray<string>(
    photos.id,
    sql`${photos} where ${photos.problemId} = ${problems.id}`
  )
};

export class ProblemRepository extends RecordRepository<typeof problems.$inferSelect> {
  protected readonly table = problems;

  async findSummary(id: string): Promise<ProblemSummary | null> {
    const [problem] = await this.orm
      .select(summaryColumns)
      .from(problems)
      .where(eq(problems.id, id));
    return problem ?? null;
  }

  /** Open problems first, then newest first. With `plantId`, lists that plant's in every project. */
  list({
    projectId,
    plantId
  }: {
    projectId: string;
    plantId?: string | null;
  }): Promise<ProblemSummary[]> {
    const condition = plantId
      ? inArray(
          problems.id,
          this.orm
            .select({ id: problemPlants.problemId })
            .from(problemPlants)
            .where(eq(problemPlants.plantId, plantId))
        )
      : eq(problems.projectId, projectId);
    return this.orm
      .select(summaryColumns)
      .from(problems)
      .where(condition)
      .orderBy(isNotNull(problems.resolvedAt), desc(problems.openedAt));
  }

  override async save(problem: Problem): Promise<void> {
    const { id: problemId, plantIds } = problem;
    await super.save(problem);
    await this.orm.delete(problemPlants).where(eq(problemPlants.problemId, problemId));
    await this.insertRows(
      problemPlants,
      plantIds.map((plantId) => ({ problemId, plantId }))
    );
  }
}
