import { getDayStart, type LocalDate } from "@/domain/calendar";
import type { LatestEntries } from "@/domain/entryPrefill";
import type { Mix } from "@/domain/lab/mix";
import type { EntrySummary } from "@/domain/logEntry";
import type { Plant } from "@/domain/plant";
import type { Project } from "@/domain/project";
import { saveEntry } from "@/services/journal";
import { api, type Tag } from "@/state/api";
import {
  defineAction,
  definePagedRead,
  defineRead,
  defineSnapshot,
  defineWrite
} from "@/state/endpoints";
import type { EntryFilter } from "@/storage/repositories/entries";
import type { Cursor } from "@/storage/repositories/paging";

const ENTRY_SUMMARY_TAGS: Tag[] = ["Entry", "Plant"];

export interface QuickLogContext {
  project: Project;
  plants: Plant[];
  latestEntries: LatestEntries;
  mix: Mix | null;
}

export const {
  useListEntriesInfiniteQuery,
  useGetEntryQuery,
  useGetQuickLogContextQuery,
  useSaveEntryMutation,
  useDeleteEntryMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listEntries: build.infiniteQuery<EntrySummary[], EntryFilter, Cursor | null>(
      definePagedRead(ENTRY_SUMMARY_TAGS, ({ entries }, filter: EntryFilter, cursor) =>
        entries.listPage(filter, cursor)
      )
    ),
    getEntry: build.query(
      defineRead(ENTRY_SUMMARY_TAGS, ({ entries }, id: string) => entries.findSummary(id))
    ),
    getQuickLogContext: build.query(
      defineSnapshot(
        async (
          { projects, plants, entries, mixes },
          {
            projectId,
            mixId,
            today
          }: { projectId: string; mixId?: string | null; today: LocalDate }
        ): Promise<QuickLogContext> => ({
          project: await projects.get(projectId),
          plants: await plants.listRecords(projectId),
          mix: mixId
            ? await mixes.find(mixId)
            : await mixes.findLatestUnlogged(getDayStart(today)),
          latestEntries: {
            climate: await entries.findLatest({ projectId, type: "climate" }),
            water: await entries.findLatest({ projectId, type: "water" }),
            training: await entries.findLatest({ projectId, type: "training" })
          }
        })
      )
    ),
    saveEntry: build.mutation(defineAction(["Entry"], saveEntry)),
    deleteEntry: build.mutation(
      defineWrite(["Entry"], ({ entries }, id: string) => entries.delete(id))
    )
  })
});
