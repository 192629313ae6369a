import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";

export function HarvestScreen(): ReactNode {
  return (
    <Screen isTabRoot overline="Dry and cure" title="Harvest">
      <EmptyState
        icon="archive-outline"
        title="No jars yet"
        message="Your harvests and curing jars are kept here."
      />
    </Screen>
  );
}
