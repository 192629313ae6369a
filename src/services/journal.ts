import { assertNotInFuture } from "@/domain/errors";
import type { EntryDraft } from "@/domain/logEntry";
import { NO_OWNER } from "@/domain/photo";
import type { Problem } from "@/domain/problem";

import type { Services } from ".";

export async function saveEntry(
  { device, vault }: Services,
  draft: EntryDraft
): Promise<void> {
  const now = device.clock.getNow();
  const at = draft.at ?? now.toISOString();
  assertNotInFuture(at, now);

  const { id: entryId, projectId, plantIds, photoIds } = draft;
  await vault.saveWithPhotos(
    { ...NO_OWNER, entryId, projectId, plantIds, at },
    photoIds,
    ({ entries }) => entries.save({ ...draft, at })
  );
}

export async function saveProblem(
  { device, vault }: Services,
  problem: Problem
): Promise<void> {
  const { id: problemId, projectId, plantIds, photoIds, openedAt: at } = problem;
  assertNotInFuture(at, device.clock.getNow());
  await vault.saveWithPhotos(
    { ...NO_OWNER, problemId, projectId, plantIds, at },
    photoIds,
    ({ problems }) => problems.save(problem)
  );
}
