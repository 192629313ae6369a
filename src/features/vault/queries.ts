import { hasContent } from "@/domain/logEntry";
import type { Photo } from "@/domain/photo";
import { saveVaultPhotos } from "@/services/vault/importPhotos";
import { api, type Tag } from "@/state/api";
import { defineAction, definePagedRead, defineWrite } from "@/state/endpoints";
import type { Cursor } from "@/storage/repositories/paging";
import type { PhotoFilter } from "@/storage/repositories/photos";

const PHOTO_TAGS: Tag[] = ["Photo", "Entry", "Problem"];

export const {
  useListPhotosInfiniteQuery,
  useSaveVaultPhotosMutation,
  useDeletePhotoMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPhotos: build.infiniteQuery<Photo[], PhotoFilter, Cursor | null>(
      definePagedRead(PHOTO_TAGS, ({ photos }, filter: PhotoFilter, cursor) =>
        photos.listPage(filter, cursor)
      )
    ),
    saveVaultPhotos: build.mutation(
      defineAction(
        PHOTO_TAGS,
        (services, { photoIds, ...filter }: PhotoFilter & { photoIds: string[] }) =>
          saveVaultPhotos(services, photoIds, filter)
      )
    ),
    deletePhoto: build.mutation(
      defineWrite(PHOTO_TAGS, async ({ photos, entries }, { id, entryId }: Photo) => {
        await photos.delete(id);
        const entry = entryId && (await entries.findSummary(entryId));
        if (entry && !hasContent(entry)) await entries.delete(entry.id);
      })
    )
  })
});
