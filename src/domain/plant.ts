import type { Instant, LocalDate } from "./calendar";
import { NO_SCHEDULE, type ScheduleAssignment } from "./lab/scheduleAssignment";
import type { Strain } from "./strain";
import { appendToName } from "./text";

export const STAGES = {
  seedling: "Seedling",
  veg: "Veg",
  flower: "Flower",
  drying: "Drying",
  done: "Done",
  dead: "Dead"
};
export type Stage = keyof typeof STAGES;

/** In order of development. */
export const ACTIVE_STAGES: Stage[] = ["seedling", "veg", "flower"];

export interface StageChange {
  stage: Stage;
  date: LocalDate;
}

/** `stage`, `flowerStart` and `harvestDate` are projections; see `toStageFields`. */
export interface StageFields {
  stageChanges: StageChange[];
  stage: Stage;
  flowerStart: LocalDate | null;
  harvestDate: LocalDate | null;
}

export interface PlantMove {
  at: Instant;
  fromProjectId: string;
}

export const SEXES = {
  unknown: "Not known",
  female: "Female",
  male: "Male",
  intersex: "Intersex"
};

export interface Plant extends StageFields, ScheduleAssignment {
  id: string;
  projectId: string;
  strainId: string | null;
  name: string;
  germDate: LocalDate | null;
  /** The plant that this one was cloned from. */
  sourcePlantId: string | null;
  sex: keyof typeof SEXES;
  isKeeper: boolean;
  score: number | null;
  wetWeightG: number | null;
  moves: PlantMove[];
}

export interface PlantSummary extends Plant {
  strain: Strain | null;
  projectName: string;
  sourcePlantName: string | null;
  latestPhotoId: string | null;
  openProblemCount: number;
  /** Its equal share of each jar that it went into; null before jarring. */
  yieldG: number | null;
  lastWateredAt: Instant | null;
}

export function isActive({ stage }: { stage: Stage }): boolean {
  return ACTIVE_STAGES.includes(stage);
}

export function isFinished({ stage }: { stage: Stage }): boolean {
  return stage === "done" || stage === "dead";
}

/** Returns a seedling with an empty stage history. */
export function createPlant(id: string, projectId: string): Plant {
  return {
    ...NO_SCHEDULE,
    id,
    projectId,
    strainId: null,
    name: "",
    germDate: null,
    sourcePlantId: null,
    sex: "unknown",
    isKeeper: false,
    score: null,
    wetWeightG: null,
    moves: [],
    stageChanges: [],
    stage: "seedling",
    flowerStart: null,
    harvestDate: null
  };
}

/** Returns `count` names "<baseName> N", continuing after the highest N in `existingNames`. */
export function generateNumberedNames(
  baseName: string,
  count: number,
  existingNames: string[]
): string[] {
  const usedNumbers = existingNames
    .filter((name) => name.startsWith(`${baseName} `))
    .map((name) => Number(name.slice(baseName.length + 1)))
    .filter(Number.isInteger);
  const firstNumber = Math.max(0, ...usedNumbers) + 1;
  return Array.from({ length: count }, (_, index) =>
    appendToName(baseName, ` ${firstNumber + index}`)
  );
}
