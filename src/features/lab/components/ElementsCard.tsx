import type { ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { Caption } from "@/components/Text";
import { estimateElements, type MixPlan } from "@/domain/lab/mix";

export function ElementsCard({ plan }: { plan: MixPlan }): ReactNode {
  const { n, p, k } = estimateElements(plan);
  return (
    <Card title="Estimated elements">
      <Tiles>
        {Object.entries({ Nitrogen: n, Phosphorus: p, Potassium: k }).map(
          ([label, mgPerL]) => (
            <Tile key={label} label={label} value={`${Math.round(mgPerL)} mg/L`} />
          )
        )}
      </Tiles>
      <Caption>
        Assumes that liquids weigh 1 g/ml and that labels give P and K as P₂O₅ and K₂O.
        What is already in the water is not counted.
      </Caption>
    </Card>
  );
}
