import { sumBy } from "../collections";
import type { Equipment } from "../equipment";
import type { PlantSummary } from "../plant";

export interface Yield {
  totalG: number;
  perPlantG: number;
  perWattG: number | null;
}

/** Returns null when no plant has been jarred. `perWattG` needs the power of every light involved. */
export function calculateYield(
  plants: PlantSummary[],
  lights: Equipment[]
): Yield | null {
  const jarredPlants = plants.filter(({ yieldG }) => yieldG !== null);
  if (jarredPlants.length === 0) return null;

  const totalG = sumBy(jarredPlants, ({ yieldG }) => yieldG ?? 0);
  const lightsByProject = [
    ...new Set(jarredPlants.map(({ projectId }) => projectId))
  ].map((projectId) => lights.filter((light) => light.projectId === projectId));
  const isPowerKnown = lightsByProject.every(
    (projectLights) =>
      projectLights.length > 0 && projectLights.every(({ watts }) => watts)
  );
  return {
    totalG,
    perPlantG: totalG / jarredPlants.length,
    perWattG: isPowerKnown
      ? totalG / sumBy(lightsByProject.flat(), ({ watts }) => watts ?? 0)
      : null
  };
}
