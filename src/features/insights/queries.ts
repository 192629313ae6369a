import type { SensorData } from "@/domain/sensors/sensorData";
import { loadChartData } from "@/services/insights/chartData";
import { loadPlantRun } from "@/services/insights/plantRun";
import { loadPrecedingPeriods } from "@/services/insights/precedingPeriods";
import { api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export const {
  useGetChartDataQuery,
  useGetPlantRunQuery,
  useGetPrecedingPeriodsQuery,
  useSearchDiaryQuery,
  useListSensorImportsQuery,
  useAddSensorImportMutation,
  useDeleteSensorImportMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    getChartData: build.query(
      defineRead(["Project", "Plant", "Entry", "Problem", "Sensor"], loadChartData)
    ),
    getPlantRun: build.query(
      defineRead(["Plant", "Entry", "Photo", "Jar", "Sensor"], loadPlantRun)
    ),
    getPrecedingPeriods: build.query(
      defineRead(["Entry", "Plant", "Sensor"], loadPrecedingPeriods)
    ),
    searchDiary: build.query(
      defineRead(
        ["Project", "Plant", "Strain", "Jar", "Problem", "Entry"],
        ({ search }, query: string) => search.findMatches(query)
      )
    ),
    listSensorImports: build.query(
      defineRead(["Sensor"], ({ sensors }, projectId: string) =>
        sensors.listByProject(projectId)
      )
    ),
    addSensorImport: build.mutation(
      defineWrite(
        ["Sensor"],
        (
          { sensors },
          { data, ...record }: { projectId: string; name: string; data: SensorData },
          { random }
        ) => sensors.addImport({ ...record, id: random.createId() }, data)
      )
    ),
    deleteSensorImport: build.mutation(
      defineWrite(["Sensor"], ({ sensors }, id: string) => sensors.delete(id))
    )
  })
});
