import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDaysAgo } from "@/domain/dateText";
import { isActive, type PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { describeOrigin, describeOutlook } from "@/domain/plantText";
import { capitalizeText, formatCount, MISSING_VALUE } from "@/domain/text";
import { ProblemFlag } from "@/features/problems/components/ProblemFlag";
import { useStackNavigation } from "@/routes";
import { useToday, useUnits } from "@/state/hooks";

import { StageBar } from "./StageBar";
import { StageChangeSheet } from "./StageChangeSheet";

export function PlantStatusCard({ plant }: { plant: PlantSummary }): ReactNode {
  const navigation = useStackNavigation();
  const units = useUnits();
  const today = useToday();
  const stageSheet = useDisclosure();
  const { label, ageDays } = getPlantProgress(plant, today);

  return (
    <Card
      highlighted
      overline={describeOrigin(plant)}
      title={label}
      subtitle={describeOutlook(plant, today)}
    >
      <StageBar plant={plant} />
      <ProblemFlag count={plant.openProblemCount} />
      <Tiles>
        <Tile
          label="Age"
          value={ageDays === null ? MISSING_VALUE : formatCount(ageDays, "day")}
        />
        <Tile
          label="Watered"
          value={
            plant.lastWateredAt
              ? capitalizeText(formatDaysAgo(plant.lastWateredAt, today))
              : MISSING_VALUE
          }
        />
        {plant.wetWeightG !== null && (
          <Tile
            label="Wet weight"
            value={units.formatValue("weight", plant.wetWeightG)}
          />
        )}
      </Tiles>
      <Row wrap>
        <Button fill variant="outlined" label="Change stage" onPress={stageSheet.open} />
        {plant.stage !== "dead" && plant.yieldG === null && (
          <Button
            fill
            variant="outlined"
            label={isActive(plant) ? "Harvest" : "Put in jars"}
            accessibilityLabel={isActive(plant) ? "Harvest this plant" : undefined}
            onPress={() =>
              navigation.navigate("HarvestForm", {
                projectId: plant.projectId,
                plants: [plant]
              })
            }
          />
        )}
      </Row>
      {stageSheet.isOpen && (
        <StageChangeSheet
          plants={[plant]}
          preselected={[plant]}
          onClose={stageSheet.close}
        />
      )}
    </Card>
  );
}
