import type { LocalDate } from "@/domain/calendar";
import { createEntryDraft, type LogEntry } from "@/domain/logEntry";
import { createPlant, type Plant, type Stage } from "@/domain/plant";
import { createProject, type Project } from "@/domain/project";
import { replaceStageHistory } from "@/domain/stageHistory";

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
