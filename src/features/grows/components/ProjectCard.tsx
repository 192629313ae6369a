import { memo, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import { ENVIRONMENTS } from "@/domain/project";
import { getProjectProgress } from "@/domain/projectProgress";
import { formatCount, joinParts } from "@/domain/text";
import { StageBar } from "@/features/plants/components/StageBar";
import { STAGE_TONES } from "@/features/plants/components/stageTones";
import { ProblemFlag } from "@/features/problems/components/ProblemFlag";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";

import type { ProjectOverview } from "../queries";
import { ConditionTiles } from "./ConditionTiles";

export const ProjectCard = memo(function ProjectCard({
  project
}: {
  project: ProjectOverview;
}): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { label, stage, leadPlant, otherPlantsLabel } = getProjectProgress(
    project,
    project.activePlants,
    today
  );

  return (
    <Card
      title={project.name}
      subtitle={joinParts(
        ENVIRONMENTS[project.environment],
        formatCount(project.activePlants.length, "active plant")
      )}
      trailing={
        project.archived ? (
          <Badge label="Archived" />
        ) : (
          <Badge
            label={project.hasEnded ? joinParts(label, "ended") : label}
            tone={stage ? STAGE_TONES[stage] : "muted"}
          />
        )
      }
      onPress={() => navigation.navigate("Project", { projectId: project.id })}
    >
      {leadPlant && <StageBar plant={leadPlant} />}
      {(otherPlantsLabel !== "" || project.openProblemCount > 0) && (
        <Row wrap spread>
          {otherPlantsLabel !== "" && <Caption>Also {otherPlantsLabel}</Caption>}
          <ProblemFlag count={project.openProblemCount} />
        </Row>
      )}
      {!project.archived && !project.hasEnded && <ConditionTiles project={project} />}
    </Card>
  );
});
