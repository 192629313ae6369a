import { getWeekNumber, type Instant, type LocalDate } from "./calendar";
import { formatDate, formatDaysAgo } from "./dateText";
import { isActive, type PlantSummary } from "./plant";
import { getExpectedHarvest, getPlantProgress } from "./plantProgress";
import { formatCount, joinParts } from "./text";

/** "Week 4 · harvest around 17 Feb", "Flowering starts in 3 days" or "Harvested 2 Jan on flower day 63" */
export function describeOutlook(plant: PlantSummary, today: LocalDate): string {
  const { stageDay, flowerDay, daysUntilFlower } = getPlantProgress(plant, today);
  if (!isActive(plant)) {
    const ending = plant.harvestDate
      ? `Harvested ${formatDate(plant.harvestDate, today)}`
      : "Died";
    return flowerDay === null ? ending : `${ending} on flower day ${flowerDay}`;
  }

  const expectedHarvest = getExpectedHarvest(plant);
  return joinParts(
    daysUntilFlower === null
      ? `Week ${getWeekNumber(stageDay)}`
      : `Flowering starts in ${formatCount(daysUntilFlower, "day")}`,
    expectedHarvest && `harvest around ${formatDate(expectedHarvest, today)}`
  );
}

export function describeLastWatering(
  lastWateredAt: Instant | null,
  today: LocalDate
): string {
  return lastWateredAt
    ? `Watered ${formatDaysAgo(lastWateredAt, today)}`
    : "No watering logged";
}

export function describeOrigin(plant: PlantSummary): string {
  return joinParts(
    plant.strain?.name ?? "Unknown strain",
    plant.sourcePlantName && `clone of ${plant.sourcePlantName}`,
    (plant.sex === "male" || plant.sex === "intersex") && plant.sex,
    plant.isKeeper && "keeper"
  );
}
