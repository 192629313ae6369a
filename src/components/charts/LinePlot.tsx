import { scaleLinear, type ScaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { memo, type ReactNode } from "react";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";

import type { Band } from "@/domain/climate";
import { listKeys } from "@/domain/collections";
import { splitAtGaps, type Point } from "@/domain/insights/series";
import { formatDecimal } from "@/domain/units";
import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/styles";

import { ChartLabel } from "./ChartLabel";

export const PLOT_HEIGHT = 150;
const MARGIN = { top: 8, right: 6, bottom: 22, left: 40 };
/** Longer runs are drawn without a dot on each point. */
const MAX_DOTTED_RUN = 8;

export interface LineSeries {
  name: string;
  points: Point[];
}

export interface PlotProps {
  /** The first is solid; a second is dashed. */
  series: LineSeries[];
  xDomain: [number, number];
  bands?: (Band & { fromX: number; toX: number })[];
  markers?: { x: number; tone: Tone }[];
  formatTick: (x: number) => string;
}

export function createXScale(
  xDomain: [number, number],
  width: number
): ScaleLinear<number, number> {
  return scaleLinear(xDomain, [MARGIN.left, width - MARGIN.right]);
}

export const LinePlot = memo(function LinePlot({
  series,
  xDomain,
  bands = [],
  markers = [],
  formatTick,
  width
}: PlotProps & { width: number }): ReactNode {
  const palette = usePalette();
  const yValues = [
    ...series.flatMap(({ points }) => points.map(({ y }) => y)),
    ...bands.flatMap(({ min, max }) => [min, max])
  ];
  const bottom = PLOT_HEIGHT - MARGIN.bottom;
  const xScale = createXScale(xDomain, width);
  const yScale = scaleLinear(
    [Math.min(...yValues), Math.max(...yValues)],
    [bottom, MARGIN.top]
  ).nice(3);
  const createPath = line<Point>(
    ({ x }) => xScale(x),
    ({ y }) => yScale(y)
  );
  const xTicks = {
    start: xDomain[0],
    middle: (xDomain[0] + xDomain[1]) / 2,
    end: xDomain[1]
  };

  function renderSeries({ points }: LineSeries, index: number): ReactNode {
    const color = index === 0 ? palette.accent : palette.caution;
    const runs = splitAtGaps(points);
    return (
      points.length > 0 && (
        <G key={index}>
          <Path
            d={runs.map((run) => createPath(run)).join("")}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeDasharray={index === 0 ? undefined : "5 4"}
          />
          {runs
            .filter((run) => run.length <= MAX_DOTTED_RUN)
            .flat()
            .map(({ x, y }, pointIndex) => (
              <Circle
                key={pointIndex}
                cx={xScale(x)}
                cy={yScale(y)}
                r={2.5}
                fill={color}
              />
            ))}
        </G>
      )
    );
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {bands.map(({ fromX, toX, min, max }) => (
        <Rect
          key={fromX}
          x={xScale(fromX)}
          width={xScale(toX) - xScale(fromX)}
          y={yScale(max)}
          height={yScale(min) - yScale(max)}
          fill={palette.accentContainer}
        />
      ))}
      {yScale.ticks(3).map((tick) => (
        <G key={tick}>
          <Path
            d={`M${MARGIN.left} ${yScale(tick)}H${width - MARGIN.right}`}
            stroke={palette.outline}
          />
          <ChartLabel x={0} y={yScale(tick) + 4}>
            {formatDecimal(tick, 2)}
          </ChartLabel>
        </G>
      ))}
      {markers.map(({ x, tone }, index) => (
        <Path
          key={index}
          d={`M${xScale(x)} ${bottom}V6l-3 -6h6l-3 6`}
          stroke={palette[tone]}
          strokeOpacity={0.4}
          fill={palette[tone]}
        />
      ))}
      {series.map(renderSeries)}
      {listKeys(xTicks).map((anchor) => (
        <ChartLabel
          key={anchor}
          x={xScale(xTicks[anchor])}
          y={PLOT_HEIGHT - 4}
          textAnchor={anchor}
        >
          {formatTick(xTicks[anchor])}
        </ChartLabel>
      ))}
    </Svg>
  );
});
