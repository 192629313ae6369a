import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { QueryScreen } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { useIsCompactWindow } from "@/components/useIsCompactWindow";
import { describeEnvironment } from "@/domain/project";
import { ChartsSection } from "@/features/insights/components/ChartsSection";
import { LogButton } from "@/features/journal/components/LogButton";
import { ProjectTimeline } from "@/features/journal/components/ProjectTimeline";
import { PlantsSection } from "@/features/plants/components/PlantsSection";
import { ProblemsSection } from "@/features/problems/components/ProblemsSection";
import { SoilSection } from "@/features/soil/components/SoilSection";
import { TasksSection } from "@/features/tasks/components/TasksSection";
import type { ProjectSection, RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { ConditionTiles } from "../components/ConditionTiles";
import { ProjectMenu } from "../components/ProjectMenu";
import { SetupSection } from "../components/SetupSection";
import { useGetProjectQuery } from "../queries";

const SECTIONS: Record<ProjectSection, string> = {
  plants: "Plants",
  timeline: "Timeline",
  charts: "Charts",
  tasks: "Tasks",
  problems: "Problems",
  setup: "Setup",
  soil: "Soil"
};

const MIN_WIDTH_FOR_VPD_TILE = 360;

export function ProjectScreen({ navigation, route }: RouteProps<"Project">): ReactNode {
  const { projectId, section = "plants" } = route.params;
  const today = useToday();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const query = useGetProjectQuery(projectId);

  return (
    <QueryScreen title="Grow" query={query}>
      {(project) => (
        <Screen
          overline={describeEnvironment(project, today)}
          title={project.name}
          actions={<ProjectMenu project={project} />}
          toolbar={
            <>
              {!isCompact && (
                <ConditionTiles
                  project={project}
                  showsVpd={width >= MIN_WIDTH_FOR_VPD_TILE}
                />
              )}
              <PillBar
                label="Sections"
                options={toOptions(SECTIONS)}
                value={section}
                onChange={(value) => navigation.setParams({ section: value })}
              />
            </>
          }
        >
          {section === "plants" && <PlantsSection project={project} />}
          {section === "timeline" && (
            <ProjectTimeline projectId={projectId} lightChanges={project.lightChanges} />
          )}
          {section === "problems" && <ProblemsSection projectId={projectId} />}
          {section === "setup" && <SetupSection projectId={projectId} />}
          {section === "charts" && <ChartsSection projectId={projectId} />}
          {section === "tasks" && <TasksSection projectId={projectId} />}
          {section === "soil" && <SoilSection projectId={projectId} />}
          <LogButton projectId={projectId} />
        </Screen>
      )}
    </QueryScreen>
  );
}
