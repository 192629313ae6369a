import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { LevelBar } from "@/components/charts/SegmentBar";
import { Card } from "@/components/layout/Card";
import { getCountdown } from "@/domain/countdown";
import { formatDate } from "@/domain/dateText";
import type { SoilBatch } from "@/domain/soilBatch";
import { formatCount } from "@/domain/text";
import { useToday } from "@/state/hooks";

export function SoilBatchCard({
  batch,
  onPress
}: {
  batch: SoilBatch;
  onPress?: () => void;
}): ReactNode {
  const today = useToday();
  const { endDate, remainingDays, fraction } = getCountdown(
    batch.mixedDate,
    batch.cureDays,
    today
  );
  const status =
    remainingDays > 0 ? `${formatCount(remainingDays, "day")} left` : "Ready";
  const tone = remainingDays > 0 ? "info" : "good";

  return (
    <Card
      title={batch.name}
      subtitle={`Mixed ${formatDate(batch.mixedDate, today)} · ready ${formatDate(endDate, today)}`}
      trailing={
        batch.usedInProjectId ? (
          <Badge label="Used" />
        ) : (
          <Badge label={status} tone={tone} />
        )
      }
      onPress={onPress}
    >
      <LevelBar label={`Curing: ${status}`} fraction={fraction} tone={tone} />
    </Card>
  );
}
