import {
  toLocalDate,
  toTimeRange,
  type DateRange,
  type LocalDate
} from "@/domain/calendar";
import type { CardData } from "@/domain/export/card";
import { isActive, type PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import type { Repositories } from "@/storage/repositories";
import type { EntryScope } from "@/storage/repositories/statistics";

export interface CardSource extends Omit<EntryScope, "range"> {
  /** Without it, the card covers the grow until `today`. */
  range?: DateRange;
  today: LocalDate;
}

/** Prefers the plants that were growing during `range`. */
function selectPlants(plants: PlantSummary[], { from, to }: DateRange): PlantSummary[] {
  const growingPlants = plants.filter(
    (plant) =>
      getPlantProgress(plant, to).stageDay > 0 && isActive(getPlantProgress(plant, from))
  );
  return growingPlants.length > 0 ? growingPlants : plants;
}

export async function loadCardData(
  repositories: Repositories,
  source: CardSource
): Promise<CardData | null> {
  const { projects, plants, entries, statistics, equipment, photos } = repositories;
  const { projectId, plantId, entryId } = source;
  const project = await projects.find(projectId);
  const entry = entryId ? await entries.findSummary(entryId) : undefined;
  if (!project || entry === null) return null;

  const scope = { ...source, range: source.range && toTimeRange(source.range) };
  const summary = await statistics.summarize(scope);
  const range = entry
    ? { from: toLocalDate(entry.at), to: toLocalDate(entry.at) }
    : (source.range ?? { from: project.startDate, to: source.today });
  const plantIds = entry?.plantIds ?? (plantId ? [plantId] : []);

  return {
    project,
    range,
    summary,
    plants: selectPlants(
      await plants.list(plantIds.length > 0 ? { ids: plantIds } : { projectId }),
      range
    ),
    equipment: await equipment.listByProject(projectId),
    note: await statistics.findLatestNote(scope),
    photoIds:
      entry?.photoIds ??
      (await photos.listPage({ projectId, plantId, range: scope.range }, null)).map(
        ({ id }) => id
      )
  };
}
