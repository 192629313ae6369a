import { millisecondsInMinute } from "date-fns/constants";

import { findNextTime, type Instant } from "../calendar";
import { groupBy } from "../collections";
import { compareText } from "../text";
import { deferPastQuietHours, type QuietHours } from "./quietHours";
import { REMINDER_TIME, type Reminder, type ReminderTarget } from "./reminder";

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATIONS = 60;
const MERGE_WINDOW_MS = 15 * millisecondsInMinute;
const FOLLOW_UP_COUNT = 2;
/** iOS rejects a trigger that has passed by the time it is scheduled. */
const MIN_LEAD_MS = 5000;

export interface PlannedNotification {
  at: Instant;
  targets: ReminderTarget[];
}

interface Occurrence {
  at: Instant;
  target: ReminderTarget;
  /** Merging must not delay it. */
  isExact: boolean;
  isOneOff: boolean;
}

/** The due time, if it is after `now`, and follow-ups on the next mornings. */
function listOccurrences(
  reminder: Reminder,
  now: Instant,
  quietHours: QuietHours
): Occurrence[] {
  const target = { kind: reminder.kind, id: reminder.id };
  const dueAt = deferPastQuietHours(reminder.dueAt, quietHours);
  const occurrences =
    dueAt > now
      ? [
          {
            at: dueAt,
            target,
            isExact: reminder.isAllDay,
            isOneOff: !reminder.isRepeating
          }
        ]
      : [];

  for (let count = 0; count < FOLLOW_UP_COUNT; count++) {
    const morning = findNextTime(occurrences.at(-1)?.at ?? now, REMINDER_TIME);
    occurrences.push({
      at: deferPastQuietHours(morning, quietHours),
      target,
      isExact: true,
      isOneOff: false
    });
  }
  return occurrences;
}

interface Cluster {
  startAt: Instant;
  at: Instant;
  occurrences: Occurrence[];
}

/** A cluster fires at the time of its last occurrence, when all of them are due. */
function mergeOccurrences(occurrences: Occurrence[]): Cluster[] {
  const clusters: Cluster[] = [];
  const byTime = [...groupBy(occurrences, ({ at }) => at)].sort(([left], [right]) =>
    compareText(left, right)
  );
  for (const [at, simultaneous] of byTime) {
    const cluster = clusters.at(-1);
    if (
      cluster &&
      Date.parse(at) - Date.parse(cluster.startAt) <= MERGE_WINDOW_MS &&
      !cluster.occurrences.some(({ isExact }) => isExact)
    ) {
      cluster.at = at;
      cluster.occurrences.push(...simultaneous);
    } else {
      clusters.push({ startAt: at, at, occurrences: simultaneous });
    }
  }
  return clusters;
}

function hasOneOff({ occurrences }: Cluster): boolean {
  return occurrences.some(({ isOneOff }) => isOneOff);
}

/** Returns the notifications that should be pending. Over the limit, repeats are dropped first. */
export function planNotifications(
  reminders: Reminder[],
  now: Instant,
  quietHours: QuietHours
): PlannedNotification[] {
  const earliest = new Date(Date.parse(now) + MIN_LEAD_MS).toISOString();
  const clusters = mergeOccurrences(
    reminders.flatMap((reminder) => listOccurrences(reminder, earliest, quietHours))
  );
  return [
    ...clusters.filter(hasOneOff),
    ...clusters.filter((cluster) => !hasOneOff(cluster))
  ]
    .slice(0, MAX_NOTIFICATIONS)
    .sort((left, right) => compareText(left.at, right.at))
    .map(({ at, occurrences }) => {
      const targetsById = new Map(occurrences.map(({ target }) => [target.id, target]));
      return {
        at,
        targets: [...targetsById.values()].sort((left, right) =>
          compareText(left.id, right.id)
        )
      };
    });
}

/** Shown outside the app lock, so it names no record. */
export function getNotificationBody({ targets }: PlannedNotification): string {
  return targets.length === 1 ? "1 thing is due" : `${targets.length} things are due`;
}
