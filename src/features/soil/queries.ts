import { acknowledgeBatch, type SoilBatch } from "@/domain/soilBatch";
import { api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export const {
  useListSoilBatchesQuery,
  useSaveSoilBatchMutation,
  useAcknowledgeSoilBatchMutation,
  useDeleteSoilBatchMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listSoilBatches: build.query(
      defineRead(["Soil"], ({ soilBatches }) => soilBatches.list())
    ),
    saveSoilBatch: build.mutation(
      defineWrite(["Soil"], ({ soilBatches }, batch: SoilBatch) =>
        soilBatches.save(batch)
      )
    ),
    /** Returns the batch as it was, for Undo. */
    acknowledgeSoilBatch: build.mutation(
      defineWrite(["Soil"], async ({ soilBatches }, id: string) => {
        const batch = await soilBatches.get(id);
        await soilBatches.save(acknowledgeBatch(batch));
        return batch;
      })
    ),
    deleteSoilBatch: build.mutation(
      defineWrite(["Soil"], ({ soilBatches }, id: string) => soilBatches.delete(id))
    )
  })
});
