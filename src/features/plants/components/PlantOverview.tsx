import type { ReactNode } from "react";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { isActive, type PlantSummary } from "@/domain/plant";
import { useGetProjectQuery } from "@/features/grows/queries";
import { YieldCard } from "@/features/harvest/components/YieldCard";
import { FeedCard } from "@/features/lab/components/FeedCard";

import { PlantGeneticsCard } from "./PlantGeneticsCard";
import { PlantPhotosCard } from "./PlantPhotosCard";
import { PlantStatusCard } from "./PlantStatusCard";
import { StageHistory } from "./StageHistory";

export function PlantOverview({ plant }: { plant: PlantSummary }): ReactNode {
  const { data: project } = useGetProjectQuery(plant.projectId);
  return (
    <ScrollBody>
      <PlantStatusCard plant={plant} />
      {project && isActive(plant) && <FeedCard project={project} plants={[plant]} />}
      <YieldCard plants={[plant]} />
      <PlantPhotosCard plant={plant} />
      <StageHistory plant={plant} />
      <PlantGeneticsCard plant={plant} />
    </ScrollBody>
  );
}
