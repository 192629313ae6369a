import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { useStackNavigation } from "@/routes";

import { useListProblemsQuery } from "../queries";
import { ProblemCard } from "./ProblemCard";

export function ProblemsSection({
  projectId,
  plantId
}: {
  projectId: string;
  plantId?: string;
}): ReactNode {
  const navigation = useStackNavigation();
  return (
    <RecordList
      items={useListProblemsQuery({ projectId, plantId })}
      getHeading={({ resolvedAt }) => (resolvedAt ? "Resolved" : "Open")}
      renderItem={(problem) => <ProblemCard problem={problem} />}
      empty={{
        icon: "bug-outline",
        title: "No problems",
        message: "Pests, deficiencies and diseases are kept here, apart from the journal."
      }}
      addAction={{
        label: "Report a problem",
        onPress: () => navigation.navigate("ProblemForm", { projectId, plantId })
      }}
    />
  );
}
