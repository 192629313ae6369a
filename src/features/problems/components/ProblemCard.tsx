import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/layout/Card";
import { Caption } from "@/components/Text";
import { toLocalDate, type LocalDate } from "@/domain/calendar";
import { formatRelativeDate } from "@/domain/dateText";
import { describePlantNames } from "@/domain/entryText";
import { PROBLEM_CATEGORIES, type Problem, type ProblemSummary } from "@/domain/problem";
import { joinParts } from "@/domain/text";
import { PhotoPreviews } from "@/features/vault/components/PhotoPreviews";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";
import type { Tone } from "@/theme/palette";

export function getSeverityTone({ severity, resolvedAt }: Problem): Tone {
  if (resolvedAt) return "good";
  if (severity >= 4) return "danger";
  return severity >= 2 ? "caution" : "info";
}

export function describeProblemStatus(
  { openedAt, resolvedAt }: Problem,
  today: LocalDate
): string {
  return resolvedAt
    ? `Resolved ${formatRelativeDate(toLocalDate(resolvedAt), today)}`
    : `Open since ${formatRelativeDate(toLocalDate(openedAt), today)}`;
}

export function ProblemCard({ problem }: { problem: ProblemSummary }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const tone = getSeverityTone(problem);
  return (
    <Card
      title={problem.title}
      subtitle={joinParts(
        PROBLEM_CATEGORIES[problem.category],
        describePlantNames(problem.plantNames)
      )}
      outlineTone={problem.resolvedAt ? undefined : tone}
      trailing={
        <Badge
          tone={tone}
          label={problem.resolvedAt ? "Resolved" : `Severity ${problem.severity}`}
        />
      }
      onPress={() => navigation.navigate("Problem", { problemId: problem.id })}
    >
      <PhotoPreviews photoIds={problem.photoIds} />
      <Caption>{describeProblemStatus(problem, today)}</Caption>
    </Card>
  );
}
