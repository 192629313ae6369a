import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDaysAgo } from "@/domain/dateText";
import type { PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { describeOrigin, describeOutlook } from "@/domain/plantText";
import { capitalizeText, formatCount, MISSING_VALUE } from "@/domain/text";
import { ProblemFlag } from "@/features/problems/components/ProblemFlag";
import { useToday } from "@/state/hooks";

import { StageBar } from "./StageBar";
import { StageChangeSheet } from "./StageChangeSheet";

export function PlantStatusCard({ plant }: { plant: PlantSummary }): ReactNode {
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
      </Tiles>
      <Row wrap>
        <Button fill variant="outlined" label="Change stage" onPress={stageSheet.open} />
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
