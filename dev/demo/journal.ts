import { createEntryDraft, type LogEntry } from "@/domain/logEntry";
import { isActive, type Plant } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import type { Project } from "@/domain/project";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

/** A deterministic value in [-1, 1] that drifts from day to day. */
function getVariation(dayOffset: number): number {
  return (Math.sin(dayOffset * 0.9) + Math.sin(dayOffset * 0.31)) / 2;
}

export async function addDemoJournal(
  { entries }: Repositories,
  { createId, getDate, getInstant }: DemoContext,
  grows: DemoGrows
): Promise<void> {
  const { flowerTent, vegShelf, vegPlants, lemon1, lemon2, pine3, pine4, lastLemon } =
    grows;
  const tentPlants = [lemon1, lemon2, pine3, pine4, lastLemon];

  async function addEntry(
    project: Project,
    plants: Plant[],
    dayOffset: number,
    hours: number,
    details: Partial<LogEntry>
  ): Promise<void> {
    const plantIds = plants
      .filter((plant) => {
        const progress = getPlantProgress(plant, getDate(dayOffset));
        return progress.stageDay > 0 && isActive(progress);
      })
      .map(({ id }) => id);
    await entries.save({
      ...createEntryDraft(createId(), project.id),
      plantIds,
      at: getInstant(dayOffset, hours, 10),
      ...details
    });
  }

  for (let offset = -86; offset < -1; offset += offset < -30 ? 2 : 1) {
    const variation = getVariation(offset);
    await addEntry(flowerTent, tentPlants, offset, 19, {
      type: "climate",
      tempC: Math.round(243 + 14 * variation) / 10,
      humidityPct: Math.round(55 - 3 * getVariation(offset + 1))
    });
    if (offset % 2 !== 0) continue;
    const ecMs = Math.round(160 + 0.5 * offset + 6 * variation) / 100;
    await addEntry(flowerTent, tentPlants, offset, 18, {
      type: "water",
      waterKind: "feed",
      waterMl: 6000,
      ph: Math.round(60 + 2 * variation) / 10,
      ecMs,
      runoffPh: Math.round(62 + variation) / 10,
      runoffEcMs: Math.round(ecMs * (128 + offset * 0.3)) / 100
    });
  }
  await addEntry(flowerTent, tentPlants, -1, 19, {
    type: "climate",
    tempC: 24,
    humidityPct: 55
  });

  for (let offset = -13; offset < 0; offset += 3) {
    await addEntry(vegShelf, vegPlants, offset, 8, {
      type: "climate",
      tempC: 25,
      humidityPct: Math.round(68 + 3 * getVariation(offset))
    });
    await addEntry(vegShelf, vegPlants, offset, 9, {
      type: "water",
      waterKind: "feed",
      waterMl: 1500,
      ph: 5.9,
      ecMs: 1.1
    });
  }

  for (const [week, heightCm] of [34, 49, 66, 74].entries()) {
    await addEntry(flowerTent, [lemon1], -22 + week * 7, 20, { heightCm });
    await addEntry(flowerTent, [lastLemon], -85 + week * 7, 20, {
      heightCm: heightCm - 3 * week
    });
  }

  await addEntry(flowerTent, [lemon1], -40, 17, {
    type: "training",
    technique: "topping",
    note: "Above the fifth node."
  });
  await addEntry(flowerTent, [lemon2], -14, 17, { type: "training", technique: "LST" });
  await addEntry(flowerTent, [lemon1], -3, 17, {
    type: "training",
    technique: "defoliation",
    note: "Cleared the fan leaves shading the lower sites."
  });
  await addEntry(flowerTent, [pine4], -1, 20, {
    note: "Trichomes mostly cloudy, a few amber on the sugar leaves. Check again at the weekend."
  });
}
