import type { ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { Table } from "@/components/layout/Table";
import type { PlantSummary } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { joinParts, MISSING_VALUE } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useToday, useUnits } from "@/state/hooks";

export function SiblingTable({ plants }: { plants: PlantSummary[] }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const units = useUnits();
  const rows = plants.map((plant) => ({
    id: plant.id,
    cells: [
      joinParts(
        `${plant.isKeeper ? "★ " : ""}${plant.name}`,
        plant.sex !== "unknown" && plant.sex
      ),
      String(getPlantProgress(plant, today).flowerDay ?? MISSING_VALUE),
      units.formatValue("weight", plant.yieldG),
      String(plant.score ?? MISSING_VALUE)
    ],
    onPress: () => navigation.navigate("Plant", { plantId: plant.id })
  }));

  return (
    <Card title="Plants grown" subtitle="A star marks a keeper.">
      <Table headings={["Plant", "Flower days", "Yield", "Score"]} rows={rows} />
    </Card>
  );
}
