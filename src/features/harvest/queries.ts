import { assertNotInFuture } from "@/domain/errors";
import type { BurpEvent, Jar, JarDraft, JarSummary } from "@/domain/harvest/jar";
import type { JarProfile } from "@/domain/harvest/profile";
import { burpJars, deleteBurps, saveJar } from "@/services/harvest/jars";
import { recordHarvest } from "@/services/harvest/recordHarvest";
import { api, type Tag } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";
import type { JarFilter } from "@/storage/repositories/harvest";

const JAR_SUMMARY_TAGS: Tag[] = ["Jar", "Strain", "Plant"];

export interface JarDetail {
  jar: JarSummary;
  burps: BurpEvent[];
}

export const {
  useGetHarvestOverviewQuery,
  useListJarsQuery,
  useGetJarQuery,
  useLazyGetJarQuery,
  useListLightsQuery,
  useRecordHarvestMutation,
  useSaveJarMutation,
  useSaveJarProfileMutation,
  useSetJarStatusMutation,
  useDeleteJarMutation,
  useBurpJarsMutation,
  useSaveBurpMutation,
  useDeleteBurpsMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    getHarvestOverview: build.query(
      defineRead([...JAR_SUMMARY_TAGS, "Project"], async ({ jars, plants }) => ({
        dryingPlants: await plants.list({ stages: ["drying"] }),
        curingJars: await jars.list({ status: "curing" }),
        curedCount: await jars.countCured()
      }))
    ),
    listJars: build.query(
      defineRead(JAR_SUMMARY_TAGS, ({ jars }, filter: JarFilter) => jars.list(filter))
    ),
    getJar: build.query(
      defineRead(
        JAR_SUMMARY_TAGS,
        async ({ jars, burps }, id: string): Promise<JarDetail | null> => {
          const [jar] = await jars.list({ id });
          return jar ? { jar, burps: await burps.listByJar(id) } : null;
        }
      )
    ),
    listLights: build.query(
      defineRead(["Equipment"], ({ equipment }) => equipment.listLights())
    ),

    recordHarvest: build.mutation(defineWrite(["Plant", "Jar"], recordHarvest)),
    saveJar: build.mutation(
      defineWrite(["Jar"], async (repositories, jar: JarDraft, { clock }) => {
        assertNotInFuture(jar.sealedAt, clock.getNow());
        await saveJar(repositories, jar);
      })
    ),
    saveJarProfile: build.mutation(
      defineWrite(["Jar"], ({ jars }, { id, ...profile }: JarProfile & { id: string }) =>
        jars.update(id, profile)
      )
    ),
    setJarStatus: build.mutation(
      defineWrite(
        ["Jar"],
        async (
          { jars },
          { jarIds, status }: { jarIds: string[]; status: Jar["status"] }
        ) => {
          for (const id of jarIds) await jars.update(id, { status });
        }
      )
    ),
    deleteJar: build.mutation(
      defineWrite(["Jar"], ({ jars }, id: string) => jars.delete(id))
    ),

    burpJars: build.mutation(defineWrite(["Jar"], burpJars)),
    saveBurp: build.mutation(
      defineWrite(["Jar"], ({ burps }, burp: BurpEvent) => burps.save(burp))
    ),
    deleteBurps: build.mutation(defineWrite(["Jar"], deleteBurps))
  })
});
