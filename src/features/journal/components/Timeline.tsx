import { useState, type ReactNode } from "react";

import { FilterChip } from "@/components/controls/FilterChip";
import { toOptions } from "@/components/controls/options";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { ListBody } from "@/components/layout/ListBody";
import { IconTile } from "@/components/layout/ListRow";
import { Row } from "@/components/layout/Stack";
import { formatRelativeDate } from "@/domain/dateText";
import { ENTRY_TYPES, type EntryType } from "@/domain/logEntry";
import { capitalizeText } from "@/domain/text";
import { buildTimeline, type Milestone } from "@/domain/timeline";
import { STAGE_TONES } from "@/features/plants/components/stageTones";
import { useToday } from "@/state/hooks";

import { useListEntriesInfiniteQuery } from "../queries";
import { EntryCard } from "./EntryCard";

interface Props {
  projectId: string;
  plantId: string | null;
  milestones: Milestone[];
  plantFilter?: ReactNode;
}

export function Timeline({
  projectId,
  plantId,
  milestones,
  plantFilter
}: Props): ReactNode {
  const today = useToday();
  const [type, setType] = useState<EntryType | null>(null);
  const query = useListEntriesInfiniteQuery({ projectId, plantId, type });
  const visibleMilestones = type ? [] : milestones.filter(({ date }) => date <= today);

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <ListBody
          gap={8}
          items={buildTimeline(pages.flat(), visibleMilestones, query.hasNextPage)}

          getHeading={({ date }) => capitalizeText(formatRelativeDate(date, today))}
          renderItem={(row) =>
            row.rowType === "entry" ? (
              <EntryCard entry={row.entry} />
            ) : (
              <MilestoneCard milestone={row} />
            )
          }
          onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          header={
            <Row wrap>
              <FilterChip
                title="Entry type"
                allLabel="All entries"
                options={toOptions(ENTRY_TYPES)}
                value={type}
                onChange={setType}
              />
              {plantFilter}
            </Row>
          }
          empty={
            type ? (
              <EmptyState
                icon="filter-off-outline"
                title="No entries match"
                message="Nothing of this type has been logged here."
                action={{ label: "Show all entries", onPress: () => setType(null) }}
              />
            ) : (
              <EmptyState
                icon="notebook-outline"
                title="Nothing logged yet"
                message="Tap Log, pick what you did, and save."
              />
            )
          }
        />
      )}
    </QueryView>
  );
}

function MilestoneCard({
  milestone: { kind, title, detail }
}: {
  milestone: Milestone;
}): ReactNode {
  const icon =
    kind === "light" ? (
      <IconTile icon="lightbulb-on-outline" tone="caution" />
    ) : (
      <IconTile icon="flag-outline" tone={STAGE_TONES[kind]} />
    );
  return <Card leading={icon} title={title} subtitle={detail} />;
}
