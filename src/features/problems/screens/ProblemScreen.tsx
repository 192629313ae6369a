import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/controls/Button";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { Text } from "@/components/Text";
import { describePlantNames } from "@/domain/entryText";
import { PROBLEM_CATEGORIES, type ProblemSummary } from "@/domain/problem";
import { PrecedingPeriodsCard } from "@/features/insights/components/PrecedingPeriodsCard";
import { PhotosCard } from "@/features/vault/components/PhotosCard";
import { useStackNavigation, type RouteProps } from "@/routes";
import { useDevice, useToday } from "@/state/hooks";

import { describeProblemStatus, getSeverityTone } from "../components/ProblemCard";
import {
  useDeleteProblemMutation,
  useGetProblemQuery,
  useSetProblemResolvedMutation
} from "../queries";

export function ProblemScreen({ route }: RouteProps<"Problem">): ReactNode {
  const query = useGetProblemQuery(route.params.problemId);
  return (
    <QueryScreen title="Problem" query={query}>
      {(problem) => <ProblemDetail problem={problem} />}
    </QueryScreen>
  );
}

function ProblemDetail({ problem }: { problem: ProblemSummary }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { clock } = useDevice();
  const { runMutation, showMessage } = useFeedback();
  const [setResolved] = useSetProblemResolvedMutation();
  const [deleteProblem] = useDeleteProblemMutation();
  const { id, title, projectId, resolvedAt } = problem;

  function toggleResolved(): Promise<void> {
    return runMutation(
      setResolved({ id, resolvedAt: resolvedAt ? null : clock.getNow().toISOString() }),
      () =>
        showMessage(resolvedAt ? "Problem reopened" : "Problem resolved", () =>
          setResolved(problem)
        )
    );
  }

  return (
    <Screen
      overline={PROBLEM_CATEGORIES[problem.category]}
      title={title}
      actions={
        <RecordMenu
          noun="problem"
          onEdit={() => navigation.navigate("ProblemForm", { projectId, problem })}
          deletion={{
            name: title,
            message: "Its photos go with it.",
            deleteRecord: () => deleteProblem(id)
          }}
        />
      }
    >
      <ScrollBody>
        <Card
          title={describeProblemStatus(problem, today)}
          subtitle={describePlantNames(problem.plantNames)}
          outlineTone={getSeverityTone(problem)}
          trailing={
            <Badge
              tone={getSeverityTone(problem)}
              label={`Severity ${problem.severity} of 5`}
            />
          }
        >
          {problem.note !== "" && <Text selectable>{problem.note}</Text>}
          <Button
            variant={resolvedAt ? "outlined" : "filled"}
            label={resolvedAt ? "Reopen" : "Resolve"}
            onPress={toggleResolved}
          />
        </Card>
        <PhotosCard
          photoIds={problem.photoIds}
          projectId={projectId}
          owner={{ problemId: id }}
        />
        <PrecedingPeriodsCard problem={problem} />
      </ScrollBody>
    </Screen>
  );
}
