import type { ReactNode } from "react";

import { Tile, Tiles } from "@/components/layout/Tiles";
import { countDaysBetween, toLocalDate } from "@/domain/calendar";
import { calculateVpd } from "@/domain/climate";
import { formatDate, formatDaysAgoShort } from "@/domain/dateText";
import type { ProjectSummary } from "@/domain/project";
import { MISSING_VALUE } from "@/domain/text";
import { useToday, useUnits } from "@/state/hooks";

interface Props {
  project: ProjectSummary;
  showsVpd?: boolean;
}

export function ConditionTiles({ project, showsVpd }: Props): ReactNode {
  const units = useUnits();
  const today = useToday();
  const climateDate = project.lastClimateAt ? toLocalDate(project.lastClimateAt) : today;
  const isStale = countDaysBetween(climateDate, today) > 1;

  return (
    <Tiles>
      <Tile
        label={isStale ? `Air, ${formatDate(climateDate, climateDate)}` : "Air"}
        value={units.formatValue("temperature", project.tempC)}
      />
      <Tile label="Humidity" value={units.formatValue("percent", project.humidityPct)} />
      {showsVpd && (
        <Tile
          label="VPD, kPa"
          value={calculateVpd(project)?.toFixed(2) ?? MISSING_VALUE}
        />
      )}
      <Tile
        label="Watered"
        value={
          project.lastWateredAt
            ? formatDaysAgoShort(project.lastWateredAt, today)
            : MISSING_VALUE
        }
      />
    </Tiles>
  );
}
