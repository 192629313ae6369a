import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { ListBody } from "@/components/layout/ListBody";
import { Row } from "@/components/layout/Stack";
import { useDisclosure } from "@/components/useDisclosure";
import { isActive, isFinished, type PlantSummary } from "@/domain/plant";
import type { Project } from "@/domain/project";
import { formatCount } from "@/domain/text";
import { YieldCard } from "@/features/harvest/components/YieldCard";
import { FeedCard } from "@/features/lab/components/FeedCard";
import { useStackNavigation } from "@/routes";

import { useListPlantsQuery } from "../queries";
import { PlantCard } from "./PlantCard";
import { StageChangeSheet } from "./StageChangeSheet";

export function PlantsSection({ project }: { project: Project }): ReactNode {
  const query = useListPlantsQuery({ projectId: project.id });
  return (
    <QueryView query={query}>
      {(plants) => <PlantList project={project} plants={plants} />}
    </QueryView>
  );
}

function PlantList({
  project,
  plants
}: {
  project: Project;
  plants: PlantSummary[];
}): ReactNode {
  const navigation = useStackNavigation();
  const stageSheet = useDisclosure();
  const finishedSection = useDisclosure();
  const activePlants = plants.filter(isActive);
  const currentPlants = plants.filter((plant) => !isFinished(plant));
  const finishedPlants = plants.filter(isFinished);
  const showsFinished = finishedSection.isOpen || currentPlants.length === 0;
  const addAction = {
    label: "Add plants",
    onPress: () => navigation.navigate("PlantForm", { projectId: project.id })
  };

  return (
    <>
      <ListBody
        items={showsFinished ? [...currentPlants, ...finishedPlants] : currentPlants}
        renderItem={(plant) => <PlantCard plant={plant} />}
        header={<FeedCard project={project} plants={activePlants} />}
        empty={
          <EmptyState
            icon="sprout-outline"
            title="No plants yet"
            message="Each plant keeps its own stage, flower day and timeline."
            action={addAction}
          />
        }
        footer={
          plants.length > 0 && (
            <>
              <Row wrap>
                <Button fill variant="outlined" icon="plus" {...addAction} />
                {activePlants.length > 0 && (
                  <Button
                    fill
                    variant="outlined"
                    label="Change stage"
                    onPress={stageSheet.open}
                  />
                )}
                {currentPlants.length > 0 && (
                  <Button
                    fill
                    variant="outlined"
                    label="Harvest plants"
                    onPress={() =>
                      navigation.navigate("HarvestForm", {
                        projectId: project.id,
                        plants: project.perpetual ? [] : currentPlants
                      })
                    }
                  />
                )}
                {!showsFinished && finishedPlants.length > 0 && (
                  <Button
                    fill
                    variant="plain"
                    label={`Show ${formatCount(finishedPlants.length, "finished plant")}`}
                    onPress={finishedSection.open}
                  />
                )}
              </Row>
              <YieldCard plants={plants} />
            </>
          )
        }
      />
      {stageSheet.isOpen && (
        <StageChangeSheet
          plants={activePlants}
          preselected={project.perpetual ? [] : activePlants}
          onClose={stageSheet.close}
        />
      )}
    </>
  );
}
