import type { ReactNode } from "react";

import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { Table, type TableRow } from "@/components/layout/Table";
import { Caption } from "@/components/Text";
import { formatDifference } from "@/domain/insights/comparison";
import type { PeriodSummary } from "@/domain/periodSummary";
import type { Problem } from "@/domain/problem";
import { MISSING_VALUE } from "@/domain/text";
import { PERIOD_DAYS } from "@/services/insights/precedingPeriods";
import { useUnits } from "@/state/hooks";

import { useGetPrecedingPeriodsQuery } from "../queries";

const MEANS = [
  ["tempC", "Air", "temperature"],
  ["humidityPct", "Humidity", "percent"],
  ["vpdKpa", "VPD", "vpd"],
  ["ph", "pH", "ph"],
  ["ecMs", "EC", "ec"],
  ["wateringCount", "Waterings", "itemCount"],
  ["waterMl", "Water", "waterAmount"]
] as const;

export function PrecedingPeriodsCard({
  problem: { projectId, plantIds, openedAt }
}: {
  problem: Problem;
}): ReactNode {
  const units = useUnits();
  const query = useGetPrecedingPeriodsQuery({ projectId, plantIds, openedAt });

  function listRows(earlier: PeriodSummary, recent: PeriodSummary): TableRow[] {
    return MEANS.filter(
      ([field]) => earlier[field] !== null || recent[field] !== null
    ).map(([field, label, quantity]) => ({
      id: field,
      cells: [
        [label, units.getUnit(quantity).label].filter(Boolean).join(", "),
        ...[earlier[field], recent[field]].map((value) =>
          value === null ? MISSING_VALUE : units.formatNumber(quantity, value)
        ),
        formatDifference(units, quantity, earlier[field], recent[field])
      ]
    }));
  }

  return (
    <Card
      title="What changed before it"
      subtitle={`The last ${PERIOD_DAYS} days before it was seen, against the ${PERIOD_DAYS} before those.`}
    >
      <QueryView query={query}>
        {({ earlier, recent }) => (
          <Table
            headings={["", "Earlier", `Last ${PERIOD_DAYS}`, "Change"]}
            rows={listRows(earlier, recent)}
          />
        )}
      </QueryView>
      <Caption>A difference is a place to look, not a cause.</Caption>
    </Card>
  );
}
