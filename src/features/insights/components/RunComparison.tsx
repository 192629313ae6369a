import { useState, type ReactNode } from "react";

import { LineChart } from "@/components/charts/LineChart";
import { IconButton } from "@/components/controls/IconButton";
import { Card } from "@/components/layout/Card";
import { Row, Stack } from "@/components/layout/Stack";
import { Table } from "@/components/layout/Table";
import { Caption } from "@/components/Text";
import { findMinBy } from "@/domain/collections";
import { CHART_DEFINITIONS } from "@/domain/insights/chartDefinitions";
import { alignByFlowerDay, countStageDays } from "@/domain/insights/comparison";
import { STAGES, type Stage } from "@/domain/plant";
import { joinParts } from "@/domain/text";
import { PhotoTile } from "@/features/vault/components/PhotoTile";
import { useStackNavigation } from "@/routes";
import type { PlantRun } from "@/services/insights/plantRun";
import { useToday, useUnits } from "@/state/hooks";

const COMPARED_STAGES: Stage[] = ["seedling", "veg", "flower", "drying"];

interface Props {
  runs: [PlantRun, PlantRun];
}

export function RunComparison({ runs }: Props): ReactNode {
  const today = useToday();
  const units = useUnits();
  const plants = runs.map(({ plant }) => plant);
  const rows = [
    ...COMPARED_STAGES.map((stage) => ({
      id: stage,
      cells: [
        STAGES[stage],
        ...plants.map((plant) => `${countStageDays(plant, stage, today)} d`)
      ]
    })),
    {
      id: "yield",
      cells: [
        "Dry yield",
        ...plants.map(({ yieldG }) => units.formatValue("weight", yieldG))
      ]
    }
  ];

  return (
    <>
      {runs.some(({ photos }) => photos.length > 0) && <PhotoComparison runs={runs} />}
      <Card title="Stages and yield">
        <Table headings={["", ...plants.map(({ name }) => name)]} rows={rows} />
      </Card>
      {CHART_DEFINITIONS.map(({ title, quantity, field }) => {
        const series = runs.map((run) => ({
          name: run.plant.name,
          points: alignByFlowerDay(run.series[field], run.flowerStart)
        }));
        const days = series.flatMap(({ points }) => points.map(({ x }) => x));
        return (
          <LineChart
            key={field}
            title={title}
            quantity={quantity}
            series={series}
            xDomain={[Math.min(1, ...days), Math.max(7, ...days)]}
            markers={[{ x: 1, tone: "muted" }]}
            formatTick={formatFlowerDay}
          />
        );
      })}
    </>
  );
}

function formatFlowerDay(day: number): string {
  return day >= 1 ? `Day ${Math.round(day)}` : `${Math.round(1 - day)} d before`;
}

function PhotoComparison({ runs }: Props): ReactNode {
  const navigation = useStackNavigation();
  const photoDays = [
    ...new Set(runs.flatMap(({ photos }) => photos.map((photo) => photo.flowerDay)))
  ].sort((left, right) => left - right);
  const [flowerDay, setFlowerDay] = useState(
    runs[0].photos[0]?.flowerDay ?? photoDays[0] ?? 1
  );
  const stepDay = (step: number): void =>
    setFlowerDay(photoDays[photoDays.indexOf(flowerDay) + step] ?? flowerDay);

  return (
    <Card
      title="Photos"
      subtitle={`Nearest to ${formatFlowerDay(flowerDay).toLowerCase()}`}
      trailing={
        <Row gap={0}>
          <IconButton
            icon="chevron-left"
            label="Earlier photos"
            onPress={() => stepDay(-1)}
          />
          <IconButton
            icon="chevron-right"
            label="Later photos"
            onPress={() => stepDay(1)}
          />
        </Row>
      }
    >
      <Row alignTop>
        {runs.map(({ plant, photos }) => {
          const photo = findMinBy(photos, (candidate) =>
            Math.abs(candidate.flowerDay - flowerDay)
          );
          const label = joinParts(
            plant.name,
            photo ? formatFlowerDay(photo.flowerDay) : "no photos"
          );
          return (
            <Stack key={plant.id} fill gap={4}>
              {photo && (
                <PhotoTile
                  id={photo.id}
                  label={label}
                  style={{ width: "100%" }}
                  onPress={() =>
                    navigation.navigate("PhotoViewer", {
                      filter: { plantId: plant.id },
                      photoId: photo.id
                    })
                  }
                />
              )}
              <Caption>{label}</Caption>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
