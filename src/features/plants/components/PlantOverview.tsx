import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { isActive, type PlantSummary } from "@/domain/plant";
import { useGetProjectQuery } from "@/features/grows/queries";
import { JarCard } from "@/features/harvest/components/JarCard";
import { YieldCard } from "@/features/harvest/components/YieldCard";
import { useListJarsQuery } from "@/features/harvest/queries";
import { FeedCard } from "@/features/lab/components/FeedCard";

import { PlantGeneticsCard } from "./PlantGeneticsCard";
import { PlantPhotosCard } from "./PlantPhotosCard";
import { PlantStatusCard } from "./PlantStatusCard";
import { StageHistory } from "./StageHistory";

export function PlantOverview({ plant }: { plant: PlantSummary }): ReactNode {
  const { data: project } = useGetProjectQuery(plant.projectId);
  const { currentData: jars } = useListJarsQuery(
    plant.yieldG === null ? skipToken : { plantId: plant.id }
  );
  return (
    <ScrollBody>
      <PlantStatusCard plant={plant} />
      {project && isActive(plant) && <FeedCard project={project} plants={[plant]} />}
      <YieldCard plants={[plant]} />
      {jars?.map((jar) => (
        <JarCard key={jar.id} jar={jar} />
      ))}
      <PlantPhotosCard plant={plant} />
      <StageHistory plant={plant} />
      <PlantGeneticsCard plant={plant} />
    </ScrollBody>
  );
}
