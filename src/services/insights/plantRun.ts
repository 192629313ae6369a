import {
  getDayNumber,
  toLocalDate,
  toTimeRange,
  type LocalDate
} from "@/domain/calendar";
import type { SeriesSet } from "@/domain/insights/series";
import type { PlantSummary } from "@/domain/plant";
import type { Repositories } from "@/storage/repositories";

import { getWholeRange } from "./chartData";

const MAX_PHOTOS = 1000;

export interface PlantRun {
  plant: PlantSummary;
  flowerStart: LocalDate;
  series: SeriesSet;
  photos: { id: string; flowerDay: number }[];
}

/** Returns null unless the plant exists and has a flowering start. */
export async function loadPlantRun(
  { plants, photos, statistics }: Repositories,
  { plantId, today }: { plantId: string; today: LocalDate }
): Promise<PlantRun | null> {
  const plant = await plants.findSummary(plantId);
  if (!plant?.flowerStart) return null;

  const { projectId, flowerStart } = plant;
  const plantPhotos = await photos.listPage({ plantId }, null, MAX_PHOTOS);
  return {
    plant,
    flowerStart,
    series: await statistics.listSeries(
      { projectId, plantId, range: toTimeRange(getWholeRange([plant], [], today)) },
      24
    ),
    photos: plantPhotos.map(({ id, at }) => ({
      id,
      flowerDay: getDayNumber(flowerStart, toLocalDate(at))
    }))
  };
}
