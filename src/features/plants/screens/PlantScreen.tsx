import { useState, type ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { QueryScreen } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { listMilestones } from "@/domain/timeline";
import { ChartsSection } from "@/features/insights/components/ChartsSection";
import { LogButton } from "@/features/journal/components/LogButton";
import { Timeline } from "@/features/journal/components/Timeline";
import { ProblemsSection } from "@/features/problems/components/ProblemsSection";
import { TasksSection } from "@/features/tasks/components/TasksSection";
import type { RouteProps } from "@/routes";

import { PlantMenu } from "../components/PlantMenu";
import { PlantOverview } from "../components/PlantOverview";
import { useGetPlantQuery } from "../queries";

const SECTIONS = {
  overview: "Overview",
  timeline: "Timeline",
  charts: "Charts",
  tasks: "Tasks",
  problems: "Problems"
};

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
          {section === "overview" && <PlantOverview plant={plant} />}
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
          {section === "charts" && (
            <ChartsSection projectId={plant.projectId} plantId={plant.id} />
          )}
          {section === "tasks" && (
            <TasksSection projectId={plant.projectId} plantId={plant.id} />
          )}
          <LogButton projectId={plant.projectId} plantIds={[plant.id]} />
        </Screen>
      )}
    </QueryScreen>
  );
}
