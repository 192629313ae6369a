import { memo, useState, type ReactNode } from "react";

import { FilterChip } from "@/components/controls/FilterChip";
import { toRecordOptions } from "@/components/controls/options";
import type { LightChange } from "@/domain/project";
import { listMilestones } from "@/domain/timeline";
import { useListPlantRecordsQuery } from "@/features/plants/queries";

import { Timeline } from "./Timeline";

interface Props {
  projectId: string;
  lightChanges: LightChange[];
}

export const ProjectTimeline = memo(function ProjectTimeline({
  projectId,
  lightChanges
}: Props): ReactNode {
  const [plantId, setPlantId] = useState<string | null>(null);
  const { data: plants = [] } = useListPlantRecordsQuery(projectId);
  const visiblePlants = plantId ? plants.filter(({ id }) => id === plantId) : plants;

  return (
    <Timeline
      projectId={projectId}
      plantId={plantId}
      milestones={listMilestones(visiblePlants, lightChanges)}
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
});
