import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { calculateYield } from "@/domain/harvest/yield";
import type { PlantSummary } from "@/domain/plant";
import { useUnits } from "@/state/hooks";

import { useListLightsQuery } from "../queries";

/** Renders nothing until one of `plants` has been jarred. */
export function YieldCard({ plants }: { plants: PlantSummary[] }): ReactNode {
  const units = useUnits();
  const { data: lights = [] } = useListLightsQuery(
    plants.some(({ yieldG }) => yieldG !== null) ? undefined : skipToken
  );
  const result = calculateYield(plants, lights);
  if (!result) return null;

  return (
    <Card title="Yield">
      <Tiles>
        <Tile label="Dry" value={units.formatValue("weight", result.totalG)} />
        {plants.length > 1 && (
          <Tile label="Per plant" value={units.formatValue("weight", result.perPlantG)} />
        )}
        {result.perWattG !== null && (
          <Tile label="Per watt" value={`${result.perWattG.toFixed(2)} g`} />
        )}
      </Tiles>
    </Card>
  );
}
