import type { ReactNode } from "react";

import { SegmentBar } from "@/components/charts/SegmentBar";
import { countDaysBetween } from "@/domain/calendar";
import { sumBy } from "@/domain/collections";
import { isActive, isFinished, STAGES, type PlantSummary } from "@/domain/plant";
import { getExpectedHarvest, listStagePeriods } from "@/domain/plantProgress";
import { formatCount } from "@/domain/text";
import { useToday } from "@/state/hooks";

import { STAGE_TONES } from "./stageTones";

/** Sizes the empty track when the strain gives no expected harvest date. */
const TYPICAL_CYCLE_DAYS = 112;
const MIN_TRACK_DAYS = 7;

export function StageBar({ plant }: { plant: PlantSummary }): ReactNode {
  const today = useToday();
  const periods = listStagePeriods(plant, today).filter((period) => !isFinished(period));
  const expectedHarvest = getExpectedHarvest(plant);
  const remainingDays = expectedHarvest
    ? countDaysBetween(today, expectedHarvest)
    : Math.max(
        MIN_TRACK_DAYS,
        TYPICAL_CYCLE_DAYS - sumBy(periods, ({ dayCount }) => dayCount)
      );

  return (
    <SegmentBar
      label={`Stages: ${periods.map(({ stage, dayCount }) => `${STAGES[stage]} ${formatCount(dayCount, "day")}`).join(", ")}`}
      segments={[
        ...periods.map(({ stage, dayCount }) => ({
          length: dayCount,
          tone: STAGE_TONES[stage]
        })),
        { length: isActive(plant) ? remainingDays : 0 }
      ]}
    />
  );
}
