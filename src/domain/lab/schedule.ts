import { getDayNumber, getWeekNumber, type LocalDate } from "../calendar";
import { groupBy } from "../collections";
import { ACTIVE_STAGES, type Plant, type Stage } from "../plant";
import type { ScheduleAssignment } from "./scheduleAssignment";

export interface ScheduleStep {
  label: string;
  weeks: number;
  recipeId: string;
  /** The step starts when the plant enters this stage; with null, when the previous step ends. */
  stage: Stage | null;
}

export interface Schedule {
  id: string;
  name: string;
  steps: ScheduleStep[];
}

export interface CurrentFeed {
  step: ScheduleStep;
  plants: Plant[];
}

/** Consecutive steps that are timed from one start date. */
interface Phase {
  stage: Stage | null;
  steps: ScheduleStep[];
}

function splitIntoPhases(steps: ScheduleStep[]): Phase[] {
  const phases: Phase[] = [];
  for (const step of steps) {
    const phase = phases.at(-1);
    if (phase && (step.stage === null || step.stage === phase.stage))
      phase.steps.push(step);
    else phases.push({ stage: step.stage, steps: [step] });
  }
  return phases;
}

/** Returns the date since which `plant` has been at or beyond `stage`. */
function findStageStart(
  plant: Plant,
  stage: Stage,
  today: LocalDate
): LocalDate | undefined {
  const changes = plant.stageChanges.filter(({ date }) => date <= today);
  const lastEarlierIndex = changes.findLastIndex(
    (change) => ACTIVE_STAGES.indexOf(change.stage) < ACTIVE_STAGES.indexOf(stage)
  );
  return changes[lastEarlierIndex + 1]?.date;
}

/** Uses the last phase that has started. Its last step holds until another phase starts. */
export function findCurrentStep(
  schedule: Schedule,
  startDate: LocalDate,
  plant: Plant | null,
  today: LocalDate
): ScheduleStep | undefined {
  if (startDate > today) return undefined;

  for (const { stage, steps } of splitIntoPhases(schedule.steps).reverse()) {
    const phaseStart = stage ? plant && findStageStart(plant, stage, today) : startDate;
    if (!phaseStart) continue;

    let remainingWeeks = getWeekNumber(getDayNumber(phaseStart, today));
    for (const step of steps) {
      remainingWeeks -= step.weeks;
      if (remainingWeeks <= 0) return step;
    }
    return steps.at(-1);
  }
  return undefined;
}

/** Groups `plants` by their current step. A plant's own schedule overrides the project's. */
export function listCurrentFeeds(
  project: ScheduleAssignment,
  plants: Plant[],
  schedules: Schedule[],
  today: LocalDate
): CurrentFeed[] {
  function findStep(plant: Plant | null): ScheduleStep | undefined {
    const { scheduleId, scheduleStart } = plant?.scheduleId ? plant : project;
    const schedule = schedules.find(({ id }) => id === scheduleId);
    return schedule && findCurrentStep(schedule, scheduleStart ?? today, plant, today);
  }

  const plantsByStep: Map<ScheduleStep | undefined, Plant[]> =
    plants.length > 0 ? groupBy(plants, findStep) : new Map([[findStep(null), []]]);
  return [...plantsByStep].flatMap(([step, stepPlants]) =>
    step ? [{ step, plants: stepPlants }] : []
  );
}
