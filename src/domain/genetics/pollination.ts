import { addCalendarDays, type LocalDate } from "../calendar";
import { getCountdown, type Countdown } from "../countdown";
import { formatDate } from "../dateText";
import type { PlantSummary } from "../plant";
import { getExpectedHarvest } from "../plantProgress";
import { toAllDayDueTime, type Reminder } from "../reminders/reminder";

const MATURITY_DAYS = 40;

export interface Pollination {
  id: string;
  /** Null once the plant is deleted; `motherName` and `motherStrainId` outlive it. */
  motherPlantId: string | null;
  motherName: string;
  motherStrainId: string | null;
  pollenLotId: string;
  date: LocalDate;
  /** Null until the seeds are collected. */
  seedCount: number | null;
}

export interface PollinationSummary extends Pollination {
  fatherId: string;
  fatherName: string;
  mother: PlantSummary | null;
}

export type PollinationStatus = "pending" | "mature" | "collected";

export function getMaturity(date: LocalDate, today: LocalDate): Countdown {
  return getCountdown(date, MATURITY_DAYS, today);
}

export function getPollinationStatus(
  { date, seedCount }: Pollination,
  today: LocalDate
): PollinationStatus {
  if (seedCount !== null) return "collected";
  return getMaturity(date, today).remainingDays === 0 ? "mature" : "pending";
}

export function getCrossName({ motherName, fatherName }: PollinationSummary): string {
  return `${motherName} × ${fatherName}`;
}

/** Returns a warning when the seeds would ripen after the expected harvest of `mother`. */
export function findHarvestConflict(
  date: LocalDate,
  mother: PlantSummary | null | undefined,
  today: LocalDate
): string | null {
  const harvestDate = mother && getExpectedHarvest(mother);
  const { endDate } = getMaturity(date, today);
  if (!harvestDate || endDate <= harvestDate) return null;
  return `The seeds ripen on ${formatDate(endDate, today)}, after ${mother.name}'s expected harvest on ${formatDate(harvestDate, today)}. Leave the pollinated branch growing.`;
}

export function toPollinationReminder(pollination: PollinationSummary): Reminder {
  return {
    ...toAllDayDueTime(addCalendarDays(pollination.date, MATURITY_DAYS)),
    kind: "pollination",
    id: pollination.id,
    title: "Seeds are ripe",
    detail: getCrossName(pollination),
    isRepeating: false
  };
}
