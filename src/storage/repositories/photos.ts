import { and, desc, eq, inArray, notInArray, or, sql } from "drizzle-orm";

import type { TimeRange } from "@/domain/calendar";
import type { Photo, PhotoFiles, PhotoOwner } from "@/domain/photo";

import { pendingDeletions, photoPlants, photos } from "../schema/photos";
import { RecordRepository } from "./base";
import { matchIfSet, matchTimeRange, selectArray } from "./expressions";
import { matchOlderThan, PAGE_SIZE, type Cursor } from "./paging";

export interface PhotoFilter {
  projectId?: string | null;
  plantId?: string | null;
  entryId?: string;
  problemId?: string;
  range?: TimeRange;
}

const photoColumns = {
  id: photos.id,
  at: photos.at,
  projectId: photos.projectId,
  entryId: photos.entryId,
  problemId: photos.problemId,
  plantIds: selectArray<string>(
    sql`link.plant_id`,
    sql`${photoPlants} link where link.photo_id = ${photos.id}`
  )
};

export class PhotoRepository extends RecordRepository<typeof photos.$inferSelect> {
  protected readonly table = photos;

  /** Returns up to `limit` photos older than `cursor`, newest first. `plantId` overrides the other ids. */
  listPage(
    { projectId, plantId, entryId, problemId, range }: PhotoFilter,
    cursor: Cursor | null,
    limit = PAGE_SIZE
  ): Promise<Photo[]> {
    if (plantId) {
      return this.orm
        .select(photoColumns)
        .from(photoPlants)
        .innerJoin(photos, eq(photos.id, photoPlants.photoId))
        .where(
          and(
            eq(photoPlants.plantId, plantId),
            matchTimeRange(photoPlants.at, range),
            matchOlderThan(cursor, photoPlants.at, photoPlants.photoId)
          )
        )
        .orderBy(desc(photoPlants.at), desc(photoPlants.photoId))
        .limit(limit);
    }
    return this.orm
      .select(photoColumns)
      .from(photos)
      .where(
        and(
          matchIfSet(photos.projectId, projectId),
          matchTimeRange(photos.at, range),
          matchIfSet(photos.entryId, entryId),
          matchIfSet(photos.problemId, problemId),
          matchOlderThan(cursor, photos.at, photos.id)
        )
      )
      .orderBy(desc(photos.at), desc(photos.id))
      .limit(limit);
  }

  /**
   * Makes `photoIds` the photos of `owner`: inserts `newFiles`, deletes the owner's other
   * photos, and copies the owner's time and plants to those that remain.
   */
  async assignToOwner(
    { plantIds, ...owner }: PhotoOwner,
    photoIds: string[],
    newFiles: PhotoFiles[]
  ): Promise<void> {
    const isOwned = or(
      matchIfSet(photos.entryId, owner.entryId),
      matchIfSet(photos.problemId, owner.problemId)
    );
    if (isOwned)
      await this.orm.delete(photos).where(and(isOwned, notInArray(photos.id, photoIds)));
    if (photoIds.length === 0) return;

    for (const files of newFiles) await this.save({ ...files, ...owner });
    const rows = await this.orm
      .update(photos)
      .set({ at: owner.at })
      .where(inArray(photos.id, photoIds))
      .returning({ photoId: photos.id, at: photos.at });
    await this.orm.delete(photoPlants).where(inArray(photoPlants.photoId, photoIds));
    await this.insertRows(
      photoPlants,
      rows.flatMap((row) => plantIds.map((plantId) => ({ ...row, plantId })))
    );
  }

  listFiles(): Promise<PhotoFiles[]> {
    return this.orm
      .select({ id: photos.id, full: photos.full, thumbnail: photos.thumbnail })
      .from(photos);
  }

  async addPendingDeletions(photoIds: string[]): Promise<void> {
    await this.insertRows(
      pendingDeletions,
      photoIds.map((photoId) => ({ photoId }))
    );
  }

  async listPendingDeletions(): Promise<{ photoId: string; isReferenced: boolean }[]> {
    const rows = await this.orm
      .select({ photoId: pendingDeletions.photoId, rowId: photos.id })
      .from(pendingDeletions)
      .leftJoin(photos, eq(photos.id, pendingDeletions.photoId));
    return rows.map(({ photoId, rowId }) => ({ photoId, isReferenced: rowId !== null }));
  }

  async removePendingDeletions(photoIds: string[]): Promise<void> {
    await this.orm
      .delete(pendingDeletions)
      .where(inArray(pendingDeletions.photoId, photoIds));
  }
}
