import {
  addCalendarDays,
  toLocalDate,
  toTimeRange,
  type DateRange,
  type LocalDate
} from "@/domain/calendar";
import { chooseBucketHours, type SeriesSet } from "@/domain/insights/series";
import { listVpdBands, type TimedBand } from "@/domain/insights/vpdBands";
import { isActive, type Plant } from "@/domain/plant";
import type { Problem } from "@/domain/problem";
import { listMilestones, type Milestone } from "@/domain/timeline";
import type { Repositories } from "@/storage/repositories";

export interface ChartScope {
  projectId: string;
  plantId?: string;
  /** Null for the whole grow. */
  dayCount: number | null;
  today: LocalDate;
}

export interface ChartData {
  range: DateRange;
  series: SeriesSet;
  vpdBands: TimedBand[];
  vpdShare: number | null;
  milestones: Milestone[];
  problems: Problem[];
}

/** From the earliest stage or reading until today, or until the last plant ended. */
export function getWholeRange(
  plants: Plant[],
  otherDates: LocalDate[],
  today: LocalDate
): DateRange {
  const hasEnded = plants.length > 0 && !plants.some(isActive);
  const stageDates = plants
    .flatMap(({ stageChanges }) => stageChanges.map(({ date }) => date))
    .filter((date) => date <= today);
  const dates = [...stageDates, ...otherDates, ...(hasEnded ? [] : [today])].sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}

export async function loadChartData(
  repositories: Repositories,
  { projectId, plantId, dayCount, today }: ChartScope
): Promise<ChartData> {
  const { projects, problems, sensors, statistics } = repositories;
  const project = await projects.get(projectId);
  const plants = await repositories.plants.list(
    plantId ? { ids: [plantId] } : { projectId }
  );
  const projectTimes = plantId
    ? []
    : (await sensors.listByProject(projectId)).flatMap(({ firstAt, lastAt }) => [
        firstAt,
        lastAt
      ]);

  const range =
    dayCount === null
      ? getWholeRange(
          plants,
          [
            ...projectTimes,
            ...(await statistics.listBoundaryTimes({ projectId, plantId }))
          ].map(toLocalDate),
          today
        )
      : { from: addCalendarDays(today, 1 - dayCount), to: today };
  const scope = { projectId, plantId, range: toTimeRange(range) };
  const vpdBands = listVpdBands(project, plants, range);

  return {
    range,
    vpdBands,
    series: await statistics.listSeries(scope, chooseBucketHours(range)),
    vpdShare: await statistics.calculateVpdShare(scope, vpdBands),
    milestones: listMilestones(plants, []),
    problems: await problems.list({ projectId, plantId })
  };
}
