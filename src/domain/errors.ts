import type { Instant } from "./calendar";

/** An error whose `message` is written for display. No other error's message is shown. */
export class UserFacingError extends Error {}

export class DeletedRecordError extends UserFacingError {
  constructor() {
    super("That record has been deleted.");
  }
}

const MAX_LISTED_DEPENDENTS = 5;

/** Blocks the deletion of a record while `dependents` (descriptions of other records) reference it. */
export function assertUnused(dependents: string[]): void {
  if (dependents.length === 0) return;
  const hiddenCount = dependents.length - MAX_LISTED_DEPENDENTS;
  const list =
    dependents.slice(0, MAX_LISTED_DEPENDENTS).join(", ") +
    (hiddenCount > 0 ? ` and ${hiddenCount} more` : "");
  throw new UserFacingError(`It can't be deleted while it is used by ${list}.`);
}

export function assertNotInFuture(at: Instant, now: Date): void {
  if (at > now.toISOString())
    throw new UserFacingError("That time is still to come. Pick an earlier one.");
}
