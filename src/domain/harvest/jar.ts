import { millisecondsInHour } from "date-fns/constants";

import { getDayNumber, toLocalDate, type Instant, type LocalDate } from "../calendar";
import type { Band } from "../climate";
import type { Reminder } from "../reminders/reminder";
import type { JarProfile } from "./profile";

export interface Jar extends JarProfile {
  id: string;
  strainId: string | null;
  label: string;
  dryWeightG: number;
  remainingG: number;
  sealedAt: Instant;
  /** Null follows the default intervals of `getBurpInterval`. */
  burpIntervalH: number | null;
  nextBurpAt: Instant;
  status: "curing" | "cured";
}

/** `nextBurpAt` is computed when a jar is saved. */
export type JarDraft = Omit<Jar, "nextBurpAt">;

export interface JarSummary extends Jar {
  strainName: string | null;
  plantNames: string[];
}

export interface BurpEvent {
  id: string;
  jarId: string;
  at: Instant;
  humidityPct: number | null;
}

/** Corresponds to a water activity of 0.55 to 0.65 (ASTM D8197). */
export const JAR_HUMIDITY_BAND: Band = { min: 55, max: 65 };

const HOURS_PER_WEEK = 168;

export function createJar(
  details: Pick<Jar, "id" | "strainId" | "label" | "dryWeightG" | "sealedAt">
): JarDraft {
  return {
    remainingG: details.dryWeightG,
    burpIntervalH: null,
    status: "curing",
    aroma: {},
    effect: {},
    ...details
  };
}

/** Returns the hours from a burp at `burpedAt` to the next one. */
export function getBurpInterval(
  jar: JarDraft,
  burpedAt: Instant,
  defaultBurpH: number
): number {
  if (jar.burpIntervalH !== null) return jar.burpIntervalH;
  const sealedHours =
    (Date.parse(burpedAt) - Date.parse(jar.sealedAt)) / millisecondsInHour;
  if (sealedHours < HOURS_PER_WEEK) return defaultBurpH;
  return Math.max(defaultBurpH, sealedHours < 2 * HOURS_PER_WEEK ? 24 : HOURS_PER_WEEK);
}

export function scheduleNextBurp(
  jar: JarDraft,
  lastBurpAt: Instant | undefined,
  defaultBurpH: number
): Jar {
  const start = lastBurpAt && lastBurpAt > jar.sealedAt ? lastBurpAt : jar.sealedAt;
  const intervalMs = getBurpInterval(jar, start, defaultBurpH) * millisecondsInHour;
  return { ...jar, nextBurpAt: new Date(Date.parse(start) + intervalMs).toISOString() };
}

export function isBurpDue({ status, nextBurpAt }: Jar, now: Instant): boolean {
  return status === "curing" && nextBurpAt <= now;
}

export function getCureDay({ sealedAt }: Jar, today: LocalDate): number {
  return getDayNumber(toLocalDate(sealedAt), today);
}

export function toJarReminder({
  id,
  label,
  nextBurpAt
}: Pick<Jar, "id" | "label" | "nextBurpAt">): Reminder {
  return {
    kind: "jar",
    id,
    title: `Burp ${label}`,
    detail: "",
    dueAt: nextBurpAt,
    isAllDay: false,
    isRepeating: true
  };
}

/** Replaces the reminders of all due jars by the first one, retitled. */
export function mergeDueJarReminders(reminders: Reminder[], now: Instant): Reminder[] {
  const [first, ...others] = reminders.filter(
    ({ kind, dueAt }) => kind === "jar" && dueAt <= now
  );
  if (!first || others.length === 0) return reminders;

  const mergedIds = [first, ...others].map(({ id }) => id);
  return reminders
    .filter((reminder) => !others.includes(reminder))
    .map((reminder) =>
      reminder === first
        ? { ...first, title: `Burp ${mergedIds.length} jars`, mergedIds }
        : reminder
    );
}
