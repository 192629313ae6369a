import {
  addCalendarDays,
  getDayStart,
  type DateRange,
  type TimeRange
} from "../calendar";
import { VPD_BANDS, type Band } from "../climate";
import type { Plant } from "../plant";
import type { Project } from "../project";
import { getProjectProgress } from "../projectProgress";

export interface TimedBand extends Band, TimeRange {}

/** The guide band of the most advanced active plant, over `range`. */
export function listVpdBands(
  project: Project,
  plants: Plant[],
  range: DateRange
): TimedBand[] {
  const changeDates = plants
    .flatMap(({ stageChanges }) => stageChanges.map(({ date }) => date))
    .filter((date) => date > range.from && date <= range.to);
  const dates = [...new Set([range.from, ...changeDates])].sort();

  const bands: TimedBand[] = [];
  for (const [index, date] of dates.entries()) {
    const startedPlants = plants.filter(({ stageChanges }) =>
      stageChanges.some((change) => change.date <= date)
    );
    const { stage } = getProjectProgress(project, startedPlants, date);
    const band = stage && VPD_BANDS[stage];
    if (!band) continue;

    const start = getDayStart(date);
    const end = getDayStart(dates[index + 1] ?? addCalendarDays(range.to, 1));
    const previous = bands.at(-1);
    if (previous?.min === band.min && previous.end === start) previous.end = end;
    else bands.push({ ...band, start, end });
  }
  return bands;
}
