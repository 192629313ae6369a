import type { LockSettings } from "@/domain/lock";
import { api } from "@/state/api";
import { defineAction, defineDeviceRead } from "@/state/endpoints";

export const { useGetEnrollmentQuery, useSaveLockSettingsMutation } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      getEnrollment: build.query(
        defineDeviceRead(({ authenticator }) => authenticator.getEnrollment())
      ),
      saveLockSettings: build.mutation(
        defineAction([], ({ lock }, changes: Partial<LockSettings>) =>
          lock.changeSettings(changes)
        )
      )
    })
  }
);
