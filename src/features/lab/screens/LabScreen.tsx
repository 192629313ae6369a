import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";

export function LabScreen(): ReactNode {
  return (
    <Screen isTabRoot overline="Feed and water" title="Lab">
      <EmptyState
        icon="flask-outline"
        title="No nutrients yet"
        message="Your bottles, recipes and mixes are kept here."
      />
    </Screen>
  );
}
