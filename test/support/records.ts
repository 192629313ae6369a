import type { LocalDate } from "@/domain/calendar";
import type { StashLot } from "@/domain/genetics/stash";
import { createJar, type Jar, type JarDraft } from "@/domain/harvest/jar";
import type { Mix } from "@/domain/lab/mix";
import { createMixerValues, planMix, type MixerValues } from "@/domain/lab/mixer";
import type { Nutrient } from "@/domain/lab/nutrient";
import { createEntryDraft, type LogEntry } from "@/domain/logEntry";
import { createPlant, type Plant, type Stage } from "@/domain/plant";
import { createProject, type Project } from "@/domain/project";
import type { SoilBatch } from "@/domain/soilBatch";
import { replaceStageHistory } from "@/domain/stageHistory";
import type { Task } from "@/domain/task";

export function buildProject(overrides: Partial<Project> = {}): Project {
  return { ...createProject("tent", "2026-12-01"), name: "Tent", ...overrides };
}

export function buildPlant(
  stageDates: Partial<Record<Stage, LocalDate>> = { veg: "2026-12-01" },
  overrides: Partial<Plant> = {}
): Plant {
  const changes = Object.entries(stageDates).map(([stage, date]) => ({
    stage: stage as Stage,
    date
  }));
  return replaceStageHistory(
    { ...createPlant("lemon", "tent"), name: "Lemon", ...overrides },
    changes
  );
}

export function buildEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    ...createEntryDraft("entry", "tent"),
    at: "2027-01-05T10:00:00.000Z",
    ...overrides
  };
}

export function buildNutrient(overrides: Partial<Nutrient> = {}): Nutrient {
  return {
    id: "base",
    name: "Base",
    form: "liquid",
    n: 5,
    p: 4,
    k: 3,
    ecPerMlPerL: 0.1,
    bottleMl: 100,
    remainingMl: 100,
    ...overrides
  };
}

/** Defaults to 10 L of water at EC 0.3 with 2 ml/L of the default nutrient. */
export function buildMix(
  values: Partial<MixerValues> = {},
  nutrients = [buildNutrient()]
): Mix {
  const catalog = {
    nutrients,
    recipes: [],
    waterProfiles: [{ id: "tap", name: "Tap", baseEc: 0.3, ph: null }]
  };
  const plan = planMix(
    createMixerValues(catalog, null, {
      volumeL: 10,
      items: [{ nutrientId: "base", mlPerL: 2 }],
      ...values
    }),
    catalog
  );
  return {
    ...plan,
    id: "mix",
    at: "2027-01-07T10:00:00.000Z",
    measuredPh: null,
    measuredEc: null
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: "task",
    projectId: "tent",
    plantId: null,
    kind: "task",
    title: "Inspect",
    dueDate: "2027-01-10",
    repeatDays: null,
    snooze: null,
    ...overrides
  };
}

export function buildSoilBatch(overrides: Partial<SoilBatch> = {}): SoilBatch {
  return {
    id: "soil",
    name: "Spring mix",
    recipe: "",
    mixedDate: "2027-01-01",
    cureDays: 30,
    usedInProjectId: null,
    acknowledgedDate: null,
    ...overrides
  };
}

export function buildLot(overrides: Partial<StashLot> = {}): StashLot {
  return {
    id: "lot",
    kind: "pollen",
    strainId: "pine",
    quantity: 0.1,
    acquired: "2026-12-01",
    storage: "",
    ...overrides
  };
}

export function buildJar(overrides: Partial<Jar> = {}): JarDraft {
  return {
    ...createJar({
      id: "jar",
      strainId: null,
      label: "Jar",
      dryWeightG: 30,
      sealedAt: "2027-01-07T10:00:00.000Z"
    }),
    ...overrides
  };
}
