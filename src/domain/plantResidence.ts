import { addCalendarDays, getDayStart, type TimeRange } from "./calendar";
import { isActive, type Plant } from "./plant";

const END_OF_TIME = "9999-12-31T00:00:00.000Z";

/** A period during which a plant grew in one project. */
export interface Residence {
  projectId: string;
  range: TimeRange;
}

export function moveToProject(plant: Plant, projectId: string, now: Date): Plant {
  return {
    ...plant,
    projectId,
    moves: [...plant.moves, { at: now.toISOString(), fromProjectId: plant.projectId }]
  };
}

/** From the first stage through the day of harvest or death. */
export function listResidences({ stageChanges, moves, projectId }: Plant): Residence[] {
  const startDate = stageChanges[0]?.date;
  const endDate = stageChanges[stageChanges.findLastIndex(isActive) + 1]?.date;
  const lifeStart = startDate ? getDayStart(startDate) : END_OF_TIME;
  const lifeEnd = endDate ? getDayStart(addCalendarDays(endDate, 1)) : END_OF_TIME;

  return [...moves, { at: lifeEnd, fromProjectId: projectId }].map(
    ({ at, fromProjectId }, index) => ({
      projectId: fromProjectId,
      range: {
        start: moves[index - 1]?.at ?? lifeStart,
        end: at < lifeEnd ? at : lifeEnd
      }
    })
  );
}
