import type { Instant } from "../calendar";
import { groupBy, sumBy } from "../collections";
import { compareText } from "../text";
import type { ReadingStatistics, RowGroup, Statistics } from "./scanner";
import { parseTimestamp, resolveTimestamp, type DateOrder } from "./timestamp";

export interface SensorHour extends ReadingStatistics {
  at: Instant;
}

export interface SensorData {
  hours: SensorHour[];
  total: ReadingStatistics;
  firstAt: Instant;
  lastAt: Instant;
  skippedRowCount: number;
}

export interface SensorImport {
  id: string;
  projectId: string;
  name: string;
  firstAt: Instant;
  lastAt: Instant;
  readingCount: number;
}

function mergeStatistics(left: Statistics, right: Statistics): Statistics {
  return {
    sum: left.sum + right.sum,
    min: Math.min(left.min, right.min),
    max: Math.max(left.max, right.max)
  };
}

function mergeReadings(
  left: ReadingStatistics,
  right: ReadingStatistics
): ReadingStatistics {
  return {
    count: left.count + right.count,
    tempC: mergeStatistics(left.tempC, right.tempC),
    humidityPct: mergeStatistics(left.humidityPct, right.humidityPct),
    vpdKpa: mergeStatistics(left.vpdKpa, right.vpdKpa)
  };
}

function mergeAll(readings: ReadingStatistics[]): ReadingStatistics {
  return readings.reduce(mergeReadings);
}

/** Merges `groups`, which may be in any order, by hour. Returns null when none has a valid date. */
export function buildSensorData(
  groups: RowGroup[],
  dateOrder: DateOrder,
  skippedRowCount: number
): SensorData | null {
  const groupsByHour = groupBy(groups, ({ first }) =>
    resolveTimestamp({ ...first, minutes: 0, seconds: 0 }, dateOrder)?.toISOString()
  );
  const hours = [...groupsByHour]
    .flatMap(([at, hourGroups]) => (at ? { ...mergeAll(hourGroups), at } : []))
    .sort((left, right) => compareText(left.at, right.at));

  const boundaryTimes = [hours[0], hours.at(-1)]
    .flatMap((hour) => (hour && groupsByHour.get(hour.at)) ?? [])
    .flatMap(({ first, lastText }) => [first, parseTimestamp(lastText) ?? first])
    .flatMap((timestamp) => resolveTimestamp(timestamp, dateOrder)?.toISOString() ?? [])
    .sort();
  const [firstAt] = boundaryTimes;
  if (!firstAt) return null;

  const undatedCount = sumBy(groupsByHour.get(undefined) ?? [], ({ count }) => count);
  return {
    hours,
    total: mergeAll(hours),
    firstAt,
    lastAt: boundaryTimes.at(-1) ?? firstAt,
    skippedRowCount: skippedRowCount + undatedCount
  };
}
