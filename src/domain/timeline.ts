import { toLocalDate, type LocalDate } from "./calendar";
import { groupBy } from "./collections";
import { describePlantNames } from "./entryText";
import type { EntrySummary } from "./logEntry";
import type { Plant, Stage } from "./plant";
import type { LightChange } from "./project";
import { compareText } from "./text";

/** A dated event that is derived from a plant or project and has no journal entry. */
export interface Milestone {
  id: string;
  date: LocalDate;
  kind: Stage | "light";
  title: string;
  detail: string;
}

export type TimelineRow =
  | { rowType: "entry"; id: string; date: LocalDate; entry: EntrySummary }
  | ({ rowType: "milestone" } & Milestone);

const STAGE_TITLES: Record<Stage, string> = {
  seedling: "Seedling stage began",
  veg: "Veg began",
  flower: "Flowering began",
  drying: "Harvested",
  done: "Finished",
  dead: "Died"
};

/** Plants that changed to the same stage on the same date share one milestone. */
export function listMilestones(
  plants: Plant[],
  lightChanges: LightChange[]
): Milestone[] {
  const changes = plants.flatMap(({ name, stageChanges }) =>
    stageChanges.map((change) => ({ ...change, name }))
  );
  const stageMilestones = [
    ...groupBy(changes, ({ date, stage }) => `${date}:${stage}`)
  ].map(([id, group]): Milestone => {
    const [{ date, stage }] = group;
    const detail = describePlantNames(group.map(({ name }) => name));
    return { id, date, kind: stage, title: STAGE_TITLES[stage], detail };
  });
  const lightMilestones = lightChanges.map(({ date, fromHours, toHours }): Milestone => ({
    id: `${date}:light`,
    date,
    kind: "light",
    title: `Light changed to ${toHours} h`,
    detail: `From ${fromHours} h`
  }));
  return [...stageMilestones, ...lightMilestones];
}

/**
 * Merges `entries` and `milestones`, newest first. While
 * `hasMoreEntries`, milestones from the oldest loaded day back are held for a later page.
 */
export function buildTimeline(
  entries: EntrySummary[],
  milestones: Milestone[],
  hasMoreEntries: boolean
): TimelineRow[] {
  const entryRows = entries.map((entry): TimelineRow => ({
    rowType: "entry",
    id: entry.id,
    date: toLocalDate(entry.at),
    entry
  }));
  const cutoffDate = hasMoreEntries ? entryRows.at(-1)?.date : undefined;
  const milestoneRows = milestones
    .filter(({ date }) => !cutoffDate || date > cutoffDate)
    .map((milestone): TimelineRow => ({ rowType: "milestone", ...milestone }));

  return [...entryRows, ...milestoneRows].sort((left, right) =>
    compareText(right.date, left.date)
  );
}
