import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { LevelBar } from "@/components/charts/SegmentBar";
import { Card } from "@/components/layout/Card";
import type { LocalDate } from "@/domain/calendar";
import { formatDate } from "@/domain/dateText";
import {
  getCrossName,
  getMaturity,
  getPollinationStatus,
  type Pollination,
  type PollinationStatus,
  type PollinationSummary
} from "@/domain/genetics/pollination";
import { capitalizeText, formatCount } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";
import type { Tone } from "@/theme/palette";

const STATUS_TONES: Record<PollinationStatus, Tone> = {
  pending: "info",
  mature: "caution",
  collected: "good"
};

export function describePollinationStatus(
  pollination: Pollination,
  today: LocalDate
): string {
  const status = getPollinationStatus(pollination, today);
  return status === "pending"
    ? `${formatCount(getMaturity(pollination.date, today).remainingDays, "day")} left`
    : capitalizeText(status);
}

export function PollinationCard({
  pollination
}: {
  pollination: PollinationSummary;
}): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { endDate, fraction } = getMaturity(pollination.date, today);
  const label = describePollinationStatus(pollination, today);
  const tone = STATUS_TONES[getPollinationStatus(pollination, today)];

  return (
    <Card
      title={getCrossName(pollination)}
      subtitle={
        pollination.seedCount === null
          ? `Seeds ripe on ${formatDate(endDate, today)}`
          : formatCount(pollination.seedCount, "seed")
      }
      trailing={<Badge label={label} tone={tone} />}
      onPress={() =>
        navigation.navigate("Pollination", { pollinationId: pollination.id })
      }
    >
      <LevelBar label={`Ripening: ${label}`} fraction={fraction} tone={tone} />
    </Card>
  );
}
