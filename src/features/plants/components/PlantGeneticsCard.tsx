import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Row } from "@/components/layout/Stack";
import { useDisclosure } from "@/components/useDisclosure";
import { isActive, SEXES, type PlantSummary } from "@/domain/plant";
import { describeStrain } from "@/domain/strain";
import { joinParts } from "@/domain/text";
import { LotSheet } from "@/features/genetics/components/LotSheet";
import { PollinationSheet } from "@/features/genetics/components/PollinationSheet";
import { PropagationSheet } from "@/features/genetics/components/PropagationSheet";
import { useTakeClonesMutation } from "@/features/genetics/queries";
import { useStackNavigation } from "@/routes";

export function PlantGeneticsCard({ plant }: { plant: PlantSummary }): ReactNode {
  const navigation = useStackNavigation();
  const { showMessage } = useFeedback();
  const cloneSheet = useDisclosure();
  const pollenSheet = useDisclosure();
  const pollinationSheet = useDisclosure();
  const [takeClones] = useTakeClonesMutation();
  const { id, projectId, strain, sourcePlantId, sourcePlantName } = plant;

  return (
    <Card title="Genetics">
      {strain && (
        <ListRow
          icon="dna"
          title={strain.name}
          subtitle={describeStrain(strain)}
          onPress={() => navigation.navigate("Strain", { strainId: strain.id })}
        />
      )}
      {sourcePlantId !== null && (
        <ListRow
          icon="content-cut"
          title={`Clone of ${sourcePlantName}`}
          onPress={() => navigation.push("Plant", { plantId: sourcePlantId })}
        />
      )}
      <ListRow
        icon={plant.isKeeper ? "star" : "star-outline"}
        title="Sex, keeper and score"
        subtitle={
          joinParts(
            plant.sex !== "unknown" && SEXES[plant.sex],
            plant.isKeeper && "Keeper",
            plant.score !== null && `${plant.score} of 10`
          ) || "Not set"
        }
        onPress={() => navigation.navigate("PlantForm", { projectId, plant })}
      />
      {isActive(plant) && (
        <Row wrap>
          <Button fill variant="outlined" label="Take clones" onPress={cloneSheet.open} />
          <Button
            fill
            variant="outlined"
            label="Collect pollen"
            onPress={pollenSheet.open}
          />
          {plant.sex !== "male" && (
            <Button
              fill
              variant="outlined"
              label="Pollinate"
              onPress={pollinationSheet.open}
            />
          )}
        </Row>
      )}
      {cloneSheet.isOpen && (
        <PropagationSheet
          title="Take clones"
          sourceId={id}
          name={`${plant.name} clone`}
          projectId={projectId}
          onSave={takeClones}
          onClose={cloneSheet.close}
        />
      )}
      {pollenSheet.isOpen && (
        <LotSheet
          template={{ kind: "pollen", strainId: strain?.id }}
          onSaved={() => showMessage("Pollen added to the stash")}
          onClose={pollenSheet.close}
        />
      )}
      {pollinationSheet.isOpen && (
        <PollinationSheet
          template={{ motherPlantId: id }}
          onClose={pollinationSheet.close}
        />
      )}
    </Card>
  );
}
