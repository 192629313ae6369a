import type { Settings, TabName } from "@/domain/settings";
import { api } from "@/state/api";
import { mergeSettings } from "@/state/diarySlice";
import { defineWrite } from "@/state/endpoints";

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateSettings: build.mutation<void, Partial<Settings>>({
      ...defineWrite([], ({ settings }, changes: Partial<Settings>) =>
        settings.update(changes)
      ),
      invalidatesTags: ["Settings"],
      onQueryStarted: (changes, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(mergeSettings(changes)),
          () => undefined // The caller reports the failure.
        )
    }),
    // Read only at launch, so the settings in the store are not updated.
    saveLastTab: build.mutation(
      defineWrite([], ({ settings }, lastTab: TabName) => settings.update({ lastTab }))
    )
  })
});

export const { useUpdateSettingsMutation } = settingsApi;
