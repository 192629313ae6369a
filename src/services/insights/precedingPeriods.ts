import { subDays } from "date-fns/subDays";

import type { PeriodSummary } from "@/domain/periodSummary";
import type { Problem } from "@/domain/problem";
import type { Repositories } from "@/storage/repositories";

export const PERIOD_DAYS = 10;

/** Summarizes the period before `problem` was first seen, and the period before that. */
export async function loadPrecedingPeriods(
  { statistics }: Repositories,
  { projectId, plantIds, openedAt }: Pick<Problem, "projectId" | "plantIds" | "openedAt">
): Promise<Record<"earlier" | "recent", PeriodSummary>> {
  const scope = { projectId, plantId: plantIds.length === 1 ? plantIds[0] : null };
  const recentStart = subDays(openedAt, PERIOD_DAYS).toISOString();
  const earlierStart = subDays(openedAt, 2 * PERIOD_DAYS).toISOString();
  return {
    earlier: await statistics.summarize({
      ...scope,
      range: { start: earlierStart, end: recentStart }
    }),
    recent: await statistics.summarize({
      ...scope,
      range: { start: recentStart, end: openedAt }
    })
  };
}
