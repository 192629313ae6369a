import { getDayNumber, type LocalDate } from "./calendar";
import { groupBy } from "./collections";
import { ACTIVE_STAGES, isActive, type Plant, type Stage } from "./plant";
import { getPlantProgress } from "./plantProgress";
import type { Project } from "./project";
import { formatCount } from "./text";

export interface ProjectProgress<Item> {
  label: string;
  /** The most advanced active plant, whose stage and day stand for the project. */
  leadPlant: Item | null;
  stage: Stage | null;
  /** The other active plants by stage: "1 in flower, 2 in veg". */
  otherPlantsLabel: string;
}

export function getProjectProgress<Item extends Plant>(
  project: Project,
  plants: Item[],
  today: LocalDate
): ProjectProgress<Item> {
  const [lead, ...others] = plants
    .map((plant) => ({ plant, ...getPlantProgress(plant, today) }))
    .filter(isActive)
    .sort(
      (left, right) =>
        ACTIVE_STAGES.indexOf(right.stage) - ACTIVE_STAGES.indexOf(left.stage) ||
        right.stageDay - left.stageDay
    );

  if (!lead) {
    const day = getDayNumber(project.startDate, today);
    const label = day > 0 ? `Day ${day}` : `Starts in ${formatCount(1 - day, "day")}`;
    return { label, leadPlant: null, stage: null, otherPlantsLabel: "" };
  }

  const otherPlantsLabel = [...groupBy(others, ({ stage }) => stage)]
    .map(([stage, { length }]) =>
      stage === "seedling" ? formatCount(length, stage) : `${length} in ${stage}`
    )
    .join(", ");
  return {
    label: lead.label,
    leadPlant: lead.plant,
    stage: lead.stage,
    otherPlantsLabel
  };
}
