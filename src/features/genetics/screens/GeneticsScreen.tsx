import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";

export function GeneticsScreen(): ReactNode {
  return (
    <Screen isTabRoot overline="Strains and stash" title="Genetics">
      <EmptyState
        icon="dna"
        title="No strains yet"
        message="Your strains, seeds and crosses are kept here."
      />
    </Screen>
  );
}
