import type { Instant, LocalDate } from "./calendar";
import type { ClimateReading } from "./climate";
import { calculateDaylightHours } from "./daylight";
import { NO_SCHEDULE, type ScheduleAssignment } from "./lab/scheduleAssignment";
import { compareText, joinParts } from "./text";

export const ENVIRONMENTS = { indoor: "Indoor", outdoor: "Outdoor" };

export interface LightChange {
  date: LocalDate;
  fromHours: number;
  toHours: number;
}

export interface Project extends ScheduleAssignment {
  id: string;
  name: string;
  environment: keyof typeof ENVIRONMENTS;
  latitude: number | null;
  lightHours: number | null;
  lightChanges: LightChange[];
  startDate: LocalDate;
  perpetual: boolean;
  archived: boolean;
}

/** A project with the values of its latest climate entry and its latest watering. */
export interface ProjectSummary extends Project, ClimateReading {
  lastClimateAt: Instant | null;
  lastWateredAt: Instant | null;
  /** It has plants, and none of them is active. */
  hasEnded: boolean;
  openProblemCount: number;
}

export function createProject(id: string, startDate: LocalDate): Project {
  return {
    ...NO_SCHEDULE,
    id,
    name: "",
    environment: "indoor",
    latitude: null,
    lightHours: 18,
    lightChanges: [],
    startDate,
    perpetual: false,
    archived: false
  };
}

/** Returns the `lightChanges` of `project` after a change to `toHours`. Changes on one date merge. */
export function recordLightChange(
  project: Project,
  toHours: number | null,
  date: LocalDate
): LightChange[] {
  const { lightHours, lightChanges } = project;
  if (lightHours === null || toHours === null || lightHours === toHours)
    return lightChanges;

  const fromHours =
    lightChanges.find((change) => change.date === date)?.fromHours ?? lightHours;
  const otherChanges = lightChanges.filter((change) => change.date !== date);
  if (fromHours === toHours) return otherChanges;
  return [...otherChanges, { date, fromHours, toHours }].sort((left, right) =>
    compareText(left.date, right.date)
  );
}

/** "Indoor · 12 h light" or "Outdoor · 16.5 h daylight" */
export function describeEnvironment(
  { environment, latitude, lightHours }: Project,
  today: LocalDate
): string {
  return joinParts(
    ENVIRONMENTS[environment],
    lightHours !== null && `${lightHours} h light`,
    latitude !== null &&
      `${calculateDaylightHours(latitude, today).toFixed(1)} h daylight`
  );
}
