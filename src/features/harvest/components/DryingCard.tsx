import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import type { PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";

export function DryingCard({ plants }: { plants: PlantSummary[] }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <Card title="Drying">
      {plants.map((plant) => (
        <ListRow
          key={plant.id}
          icon="weather-windy"
          tone="info"
          title={plant.name}
          subtitle={getPlantProgress(plant, today).label}
          onPress={() => navigation.navigate("Plant", { plantId: plant.id })}
          trailing={
            <Button
              variant="outlined"
              label="Jar"
              accessibilityLabel={`Jar ${plant.name}`}
              onPress={() =>
                navigation.navigate("HarvestForm", {
                  projectId: plant.projectId,
                  plants: [plant]
                })
              }
            />
          }
        />
      ))}
    </Card>
  );
}
