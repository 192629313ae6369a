import { getDayNumber, type DateRange } from "../calendar";

export const SERIES_FIELDS = {
  climate: ["tempC", "humidityPct", "vpdKpa"],
  care: [
    "ph",
    "runoffPh",
    "ecMs",
    "runoffEcMs",
    "reservoirPh",
    "reservoirEcMs",
    "waterMl",
    "heightCm"
  ]
} as const;

export type SeriesField = (typeof SERIES_FIELDS)[keyof typeof SERIES_FIELDS][number];

export interface Point {
  x: number;
  y: number;
}

/** `x` is in epoch milliseconds and `y` is metric. */
export type SeriesSet = Record<SeriesField, Point[]>;

const MAX_POINT_COUNT = 180;
/** A pause this many times the usual spacing counts as a gap. */
const GAP_FACTOR = 3;

/** Whole days above 4 hours, so that the light cycle does not alias into false waves. */
export function chooseBucketHours({ from, to }: DateRange): number {
  const hours = Math.ceil((getDayNumber(from, to) * 24) / MAX_POINT_COUNT);
  return hours <= 4 ? hours : 24 * Math.max(1, Math.round(hours / 24));
}

/** Splits `points`, sorted by `x`, into runs that a line may connect. */
export function splitAtGaps(points: Point[]): Point[][] {
  const spacings = points
    .slice(1)
    .map((point, index) => point.x - (points[index]?.x ?? 0));
  const medianSpacing =
    [...spacings].sort((left, right) => left - right)[(spacings.length - 1) >> 1] ?? 0;

  const runs: Point[][] = [];
  for (const [index, point] of points.entries()) {
    if ((spacings[index - 1] ?? Infinity) > GAP_FACTOR * medianSpacing) runs.push([]);
    runs.at(-1)?.push(point);
  }
  return runs;
}
