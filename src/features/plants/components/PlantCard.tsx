import { memo, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import { isActive, type PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import {
  describeLastWatering,
  describeOrigin,
  describeOutlook
} from "@/domain/plantText";
import { ProblemFlag } from "@/features/problems/components/ProblemFlag";
import { PhotoImage } from "@/features/vault/components/PhotoImage";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";

import { StageBar } from "./StageBar";
import { STAGE_TONES } from "./stageTones";

export const PlantCard = memo(function PlantCard({
  plant
}: {
  plant: PlantSummary;
}): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { label, stage } = getPlantProgress(plant, today);

  return (
    <Card
      leading={
        plant.latestPhotoId !== null && (
          <PhotoImage id={plant.latestPhotoId} style={{ width: 52, height: 52 }} />
        )
      }
      title={plant.name}
      subtitle={describeOrigin(plant)}
      trailing={<Badge label={label} tone={STAGE_TONES[stage]} />}
      onPress={() => navigation.navigate("Plant", { plantId: plant.id })}
    >
      <StageBar plant={plant} />
      <Row wrap spread gap={4}>
        <Caption>{describeOutlook(plant, today)}</Caption>
        {isActive(plant) && (
          <Caption>{describeLastWatering(plant.lastWateredAt, today)}</Caption>
        )}
      </Row>
      <ProblemFlag count={plant.openProblemCount} />
    </Card>
  );
});
