import type { ReactNode } from "react";

import { LineChart } from "@/components/charts/LineChart";
import { formatAxisDate } from "@/domain/dateText";
import { JAR_HUMIDITY_BAND, type BurpEvent } from "@/domain/harvest/jar";

/** Renders nothing with fewer than two readings. */
export function JarHumidityChart({ burps }: { burps: BurpEvent[] }): ReactNode {
  const points = burps
    .flatMap(({ at, humidityPct }) =>
      humidityPct === null ? [] : { x: Date.parse(at), y: humidityPct }
    )
    .reverse();
  const fromX = points[0]?.x ?? 0;
  const toX = points.at(-1)?.x ?? 0;
  if (fromX === toX) return null;

  return (
    <LineChart
      title="Humidity in the jar"
      quantity="percent"
      series={[{ name: "Humidity", points }]}
      xDomain={[fromX, toX]}
      bands={[{ ...JAR_HUMIDITY_BAND, fromX, toX }]}
      formatTick={(x) => formatAxisDate(x, [fromX, toX])}
    />
  );
}
