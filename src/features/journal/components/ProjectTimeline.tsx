import { useState, type ReactNode } from "react";

import { FilterChip } from "@/components/controls/FilterChip";
import { toRecordOptions } from "@/components/controls/options";
import type { Project } from "@/domain/project";
import { listMilestones } from "@/domain/timeline";
import { useListPlantsQuery } from "@/features/plants/queries";

import { Timeline } from "./Timeline";

export function ProjectTimeline({ project }: { project: Project }): ReactNode {
  const [plantId, setPlantId] = useState<string | null>(null);
  const { data: plants = [] } = useListPlantsQuery({ projectId: project.id });
  const visiblePlants = plantId ? plants.filter(({ id }) => id === plantId) : plants;

  return (
    <Timeline
      projectId={project.id}
      plantId={plantId}
      milestones={listMilestones(visiblePlants, project.lightChanges)}
      plantFilter={
        plants.length > 1 && (
          <FilterChip
            title="Plant"
            allLabel="All plants"
            options={toRecordOptions(plants)}
            value={plantId}
            onChange={setPlantId}
          />
        )
      }
    />
  );
}
