import { useState, type ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { QueryScreen } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { listMilestones } from "@/domain/timeline";
import { LogButton } from "@/features/journal/components/LogButton";
import { Timeline } from "@/features/journal/components/Timeline";
import { ProblemsSection } from "@/features/problems/components/ProblemsSection";
import type { RouteProps } from "@/routes";

import { PlantMenu } from "../components/PlantMenu";
import { PlantPhotosCard } from "../components/PlantPhotosCard";
import { PlantStatusCard } from "../components/PlantStatusCard";
import { StageHistory } from "../components/StageHistory";
import { useGetPlantQuery } from "../queries";

const SECTIONS = { overview: "Overview", timeline: "Timeline", problems: "Problems" };

export function PlantScreen({ route }: RouteProps<"Plant">): ReactNode {
  const query = useGetPlantQuery(route.params.plantId);
  const [section, setSection] = useState<keyof typeof SECTIONS>("overview");

  return (
    <QueryScreen title="Plant" query={query}>
      {(plant) => (
        <Screen
          overline={plant.projectName}
          title={plant.name}
          actions={<PlantMenu plant={plant} />}
          toolbar={
            <PillBar
              label="Sections"
              options={toOptions(SECTIONS)}
              value={section}
              onChange={setSection}
            />
          }
        >
          {section === "overview" && (
            <ScrollBody>
              <PlantStatusCard plant={plant} />
              <PlantPhotosCard plant={plant} />
              <StageHistory plant={plant} />
            </ScrollBody>
          )}
          {section === "timeline" && (
            <Timeline
              projectId={plant.projectId}
              plantId={plant.id}
              milestones={listMilestones([plant], [])}
            />
          )}
          {section === "problems" && (
            <ProblemsSection projectId={plant.projectId} plantId={plant.id} />
          )}
          <LogButton projectId={plant.projectId} plantId={plant.id} />
        </Screen>
      )}
    </QueryScreen>
  );
}
