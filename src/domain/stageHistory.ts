import type { LocalDate } from "./calendar";
import { formatDate } from "./dateText";
import { UserFacingError } from "./errors";
import {
  isActive,
  STAGES,
  type Plant,
  type Stage,
  type StageChange,
  type StageFields
} from "./plant";
import { getPlantProgress } from "./plantProgress";

export type PlantDates = Pick<Plant, "stage" | "germDate" | "flowerStart">;

function isVegetative({ stage }: Pick<StageChange, "stage">): boolean {
  return stage === "seedling" || stage === "veg";
}

/** Splits `changes` after the last change to an active stage. */
function splitHistory(
  changes: StageChange[]
): [active: StageChange[], ended: StageChange[]] {
  const endIndex = changes.findLastIndex(isActive) + 1;
  return [changes.slice(0, endIndex), changes.slice(endIndex)];
}

function toStageFields(changes: StageChange[]): StageFields {
  const stageChanges = changes.filter(
    (change, index) => change.stage !== changes[index - 1]?.stage
  );
  const [active, ended] = splitHistory(stageChanges);
  const lastActive = active.at(-1);
  return {
    stageChanges,
    stage: stageChanges.at(-1)?.stage ?? "seedling",
    flowerStart: lastActive?.stage === "flower" ? lastActive.date : null,
    harvestDate: ended.find((change) => change.stage !== "dead")?.date ?? null
  };
}

/**
 * Appends `change`. Without a `germDate`, a sole vegetative record only marks the day
 * the plant was added, so a backdated `change` replaces it.
 */
function appendChange(
  changes: StageChange[],
  change: StageChange,
  germDate: LocalDate | null
): StageChange[] {
  const [first, second] = changes;
  const replacesFirst =
    germDate === null &&
    first &&
    !second &&
    isVegetative(first) &&
    first.date >= change.date;
  return replacesFirst ? [change] : [...changes, change];
}

/** Returns a message for the first two dates of `plant` that are out of order. */
export function findDateOrderError({ germDate, stageChanges }: Plant): string | null {
  const events = stageChanges.map(({ stage, date }) => ({ label: STAGES[stage], date }));
  if (germDate) events.unshift({ label: "Germination", date: germDate });

  for (const [index, event] of events.entries()) {
    const previous = events[index - 1];
    if (previous && event.date < previous.date) {
      return `${event.label} (${formatDate(event.date)}) can't come before ${previous.label.toLowerCase()} (${formatDate(previous.date)})`;
    }
  }
  return null;
}

export function replaceStageHistory(plant: Plant, changes: StageChange[]): Plant {
  const updated = { ...plant, ...toStageFields(changes) };
  const error = findDateOrderError(updated);
  if (error) throw new UserFacingError(`${plant.name}: ${error}`);
  return updated;
}

/** A plant that is already in `change.stage` keeps its own start date. */
export function changeStage(plant: Plant, change: StageChange, today: LocalDate): Plant {
  const past = plant.stageChanges.filter(({ date }) => date <= today);
  const planned = isVegetative(change) ? plant.stageChanges.slice(past.length) : [];
  return replaceStageHistory(plant, [
    ...appendChange(past, change, plant.germDate),
    ...planned
  ]);
}

function setGermDate(plant: Plant, germDate: LocalDate | null): Plant {
  const [first, ...rest] = plant.stageChanges;
  if (!germDate || !first || germDate === plant.germDate) return { ...plant, germDate };

  const startsAtGermination =
    isVegetative(first) && (!plant.germDate || plant.germDate === first.date);
  const date = startsAtGermination ? germDate : first.date;
  return { ...plant, germDate, stageChanges: [{ ...first, date }, ...rest] };
}

function setFlowerStart(plant: Plant, date: LocalDate | null): Plant {
  if (date === plant.flowerStart) return plant;

  const [active, ended] = splitHistory(plant.stageChanges);
  let changes = plant.flowerStart ? active.slice(0, -1) : active;
  if (changes.length === 0 && plant.flowerStart) {
    changes = [{ stage: "veg", date: plant.germDate ?? plant.flowerStart }];
  }
  if (date) changes = appendChange(changes, { stage: "flower", date }, plant.germDate);
  return { ...plant, ...toStageFields([...changes, ...ended]) };
}

/** Rewrites the history of `plant` to agree with `dates`. The caller checks `findDateOrderError`. */
export function applyPlantDates(
  plant: Plant,
  dates: PlantDates,
  today: LocalDate
): Plant {
  const initialChange: StageChange = {
    stage: dates.stage === "seedling" ? "seedling" : "veg",
    date: today
  };
  const started =
    plant.stageChanges.length > 0
      ? plant
      : { ...plant, ...toStageFields([initialChange]) };
  // A return to veg after harvest starts a new cycle, and leaves the last one in the history.
  const isNewCycle = !isActive(started) && isVegetative(dates);
  const dated = setFlowerStart(
    setGermDate(started, dates.germDate),
    isNewCycle ? started.flowerStart : dates.flowerStart
  );

  const isStageUnchanged = dates.stage === getPlantProgress(started, today).stage;
  if (isStageUnchanged || (dates.stage === "flower" && dated.stage === "flower"))
    return dated;

  const change = { stage: dates.stage, date: today };
  return findDateOrderError(dated) ? dated : changeStage(dated, change, today);
}

/** Returns the `flowerStart` that agrees with a newly selected `stage`. */
export function alignFlowerStart(
  { stage, flowerStart }: PlantDates,
  today: LocalDate
): LocalDate | null {
  const hasStarted = flowerStart !== null && flowerStart <= today;
  if (stage === "flower") return hasStarted ? flowerStart : today;
  return hasStarted && isVegetative({ stage }) ? null : flowerStart;
}

/** Returns the `stage` that agrees with a newly selected `flowerStart`. */
export function alignStage({ stage, flowerStart }: PlantDates, today: LocalDate): Stage {
  const hasStarted = flowerStart !== null && flowerStart <= today;
  if (hasStarted) return isVegetative({ stage }) ? "flower" : stage;
  return stage === "flower" ? "veg" : stage;
}
