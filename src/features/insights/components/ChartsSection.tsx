import { memo, useState, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { LineChart } from "@/components/charts/LineChart";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Caption } from "@/components/Text";
import { parseLocalDate, toLocalDate, toTimeRange } from "@/domain/calendar";
import { formatAxisDate, formatDate, formatDateTime } from "@/domain/dateText";
import { CHART_DEFINITIONS } from "@/domain/insights/chartDefinitions";
import { capitalizeText } from "@/domain/text";
import type { ChartData } from "@/services/insights/chartData";
import { useToday } from "@/state/hooks";

import { useGetChartDataQuery } from "../queries";
import { SensorImports } from "./SensorImports";

const RANGE_OPTIONS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: null, label: "Whole grow" }
];

export function ChartsSection({
  projectId,
  plantId
}: {
  projectId: string;
  plantId?: string;
}): ReactNode {
  const [dayCount, setDayCount] = useState<number | null>(30);
  const query = useGetChartDataQuery({ projectId, plantId, dayCount, today: useToday() });

  return (
    <ScrollBody>
      <ChipGroup
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryView query={query}>
        {(data) => <Charts {...data} isWholeGrow={dayCount === null} />}
      </QueryView>
      {!plantId && (
        <SensorImports projectId={projectId} onImported={() => setDayCount(null)} />
      )}
    </ScrollBody>
  );
}

const Charts = memo(function Charts({
  range,
  series,
  vpdBands,
  vpdShare,
  milestones,
  problems,
  isWholeGrow
}: ChartData & { isWholeGrow: boolean }): ReactNode {
  const today = useToday();
  if (Object.values(series).every((points) => points.length === 0)) {
    return isWholeGrow ? (
      <EmptyState
        icon="chart-line"
        title="Nothing to chart yet"
        message="Log the climate and your feeds, or import a hygrometer's file into the grow."
      />
    ) : (
      <EmptyState
        icon="chart-line"
        title="No readings in this range"
        message="Try a longer one, or log the climate and your feeds."
      />
    );
  }

  const { start, end } = toTimeRange(range);
  const xDomain: [number, number] = [Date.parse(start), Date.parse(end) - 1];
  const markers = [
    ...milestones.map(({ date, title, detail }) => ({
      label: `${title} (${detail})`,
      x: parseLocalDate(date).getTime(),
      tone: "muted" as const
    })),
    ...problems.map(({ openedAt, title }) => ({
      label: `problem: ${title}`,
      x: Date.parse(openedAt),
      tone: "danger" as const
    }))
  ]
    .filter(({ x }) => x >= xDomain[0] && x <= xDomain[1])
    .sort((left, right) => left.x - right.x);

  const vpdProps = {
    bands: vpdBands.map((band) => ({
      ...band,
      fromX: Date.parse(band.start),
      toX: Date.parse(band.end)
    })),
    badge: vpdShare !== null && (
      <Badge tone="accent" label={`${Math.round(vpdShare * 100)} % in range`} />
    )
  };

  return (
    <>
      {CHART_DEFINITIONS.map(({ title, quantity, field, runoffField }) => (
        <LineChart
          key={field}
          {...(field === "vpdKpa" && vpdProps)}
          title={title}
          quantity={quantity}
          series={[
            { name: title, points: series[field] },
            { name: "runoff", points: runoffField ? series[runoffField] : [] }
          ]}
          xDomain={xDomain}
          markers={markers}
          formatTick={(x) => formatAxisDate(x, xDomain)}
          formatPosition={(x) =>
            capitalizeText(formatDateTime(new Date(x).toISOString(), today))
          }
        />
      ))}
      {markers.length > 0 && (
        <Caption>
          Marked:{" "}
          {markers
            .map(({ x, label }) => `${formatDate(toLocalDate(x), today)}, ${label}`)
            .join("; ")}
          .
        </Caption>
      )}
    </>
  );
});
