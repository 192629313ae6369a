import {
  addCalendarDays,
  countDaysBetween,
  getDayNumber,
  type LocalDate
} from "./calendar";
import {
  isActive,
  isFinished,
  STAGES,
  type Plant,
  type Stage,
  type StageChange
} from "./plant";
import type { Strain } from "./strain";

export interface PlantProgress {
  stage: Stage;
  stageDay: number;
  /** Stops at harvest or death; null unless the last active stage is flower. */
  flowerDay: number | null;
  /** Days since germination or cloning; stops at harvest or death. */
  ageDays: number | null;
  /** Set only while `flowerStart` is after the given date. */
  daysUntilFlower: number | null;
  /** "Flower day 23" */
  label: string;
}

export interface StagePeriod extends StageChange {
  dayCount: number;
}

/** Without a `germDate`, a seedling or a clone counts from its first stage. */
function getBirthDate({
  germDate,
  sourcePlantId,
  stageChanges: [first]
}: Plant): LocalDate | null {
  return (
    germDate ??
    (first && (first.stage === "seedling" || sourcePlantId) ? first.date : null)
  );
}

/** Returns the state of `plant` as of `date`, ignoring later stage changes. */
export function getPlantProgress(plant: Plant, date: LocalDate): PlantProgress {
  const changes = plant.stageChanges.filter((change) => change.date <= date);
  const current = changes.at(-1);
  const activeIndex = changes.findLastIndex(isActive);
  const lastActive = changes[activeIndex];
  const birthDate = getBirthDate(plant);
  const endDate = changes[activeIndex + 1]?.date ?? date;

  const stage =
    current?.stage ?? (plant.stageChanges[0]?.stage === "flower" ? "veg" : "seedling");
  const stageDay = current ? getDayNumber(current.date, date) : 0;
  const hasDayCount = current !== undefined && !isFinished(current);

  return {
    stage,
    stageDay,
    flowerDay:
      lastActive?.stage === "flower" ? getDayNumber(lastActive.date, endDate) : null,
    ageDays: birthDate ? Math.max(0, countDaysBetween(birthDate, endDate)) : null,
    daysUntilFlower:
      plant.flowerStart && plant.flowerStart > date
        ? countDaysBetween(date, plant.flowerStart)
        : null,
    label: hasDayCount ? `${STAGES[stage]} day ${stageDay}` : STAGES[stage]
  };
}

/** The current period counts `today`; a planned period has a `dayCount` of 0. */
export function listStagePeriods(
  { stageChanges }: Plant,
  today: LocalDate
): StagePeriod[] {
  return stageChanges.map((change, index) => {
    const endDate = stageChanges[index + 1]?.date;
    const dayCount =
      endDate && endDate <= today
        ? countDaysBetween(change.date, endDate)
        : getDayNumber(change.date, today);
    return { ...change, dayCount: Math.max(0, dayCount) };
  });
}

export function getExpectedHarvest(
  plant: Plant & { strain: Strain | null }
): LocalDate | null {
  if (!isActive(plant) || !plant.strain?.floweringDays) return null;
  const startDate =
    plant.strain.type === "auto" ? getBirthDate(plant) : plant.flowerStart;
  return startDate && addCalendarDays(startDate, plant.strain.floweringDays);
}
