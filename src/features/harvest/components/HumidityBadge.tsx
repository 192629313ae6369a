import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { getBandPosition, type BandPosition } from "@/domain/climate";
import { JAR_HUMIDITY_BAND } from "@/domain/harvest/jar";
import { isNumber } from "@/domain/numberInput";

const LABELS: Record<BandPosition, string> = {
  low: "Too dry",
  "in range": "Humidity in range",
  high: "Too damp"
};

export function HumidityBadge({
  humidityPct
}: {
  humidityPct: number | null;
}): ReactNode {
  if (!isNumber(humidityPct)) return null;
  const position = getBandPosition(humidityPct, JAR_HUMIDITY_BAND);
  return (
    <Badge label={LABELS[position]} tone={position === "in range" ? "good" : "caution"} />
  );
}
