import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";

import { SoilSection } from "../components/SoilSection";

export function SoilListScreen(): ReactNode {
  return (
    <Screen overline="Home mixes" title="Soil batches">
      <SoilSection />
    </Screen>
  );
}
