import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Path, Polygon, Svg } from "react-native-svg";

import { capitalizeText } from "@/domain/text";
import { formatDecimal } from "@/domain/units";
import { usePalette } from "@/theme/styles";

import { useLayoutSize } from "../useLayoutSize";
import { ChartLabel } from "./ChartLabel";

const LABEL_MARGIN_X = 62;
const LABEL_MARGIN_Y = 24;
const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];

export interface RadarSeries {
  name: string;
  /** By axis. An absent axis is left out of the shape. */
  values: Record<string, number>;
}

interface Props {
  axes: string[];
  max: number;
  height: number;
  series: RadarSeries;
  comparison?: RadarSeries;
}

function describeSeries({ name, values }: RadarSeries): string {
  return `${name}: ${
    Object.entries(values)
      .map(([axis, value]) => `${axis} ${formatDecimal(value, 1)}`)
      .join(", ") || "not rated"
  }`;
}

export function RadarChart({ axes, max, height, series, comparison }: Props): ReactNode {
  const palette = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const radius = Math.min(width / 2 - LABEL_MARGIN_X, height / 2 - LABEL_MARGIN_Y);
  const allSeries = comparison ? [series, comparison] : [series];

  function getPoint(axis: string, fraction: number): [x: number, y: number] {
    const angle = (2 * Math.PI * axes.indexOf(axis)) / axes.length;
    return [
      width / 2 + Math.sin(angle) * radius * fraction,
      height / 2 - Math.cos(angle) * radius * fraction
    ];
  }

  function renderAxis(axis: string): ReactNode {
    const [x, y] = getPoint(axis, 1 + 12 / radius);
    const sideAnchor = x > width / 2 ? "start" : "end";
    return (
      <G key={axis}>
        <Path d={`M${getPoint(axis, 0)}L${getPoint(axis, 1)}`} stroke={palette.outline} />
        <ChartLabel
          x={x}
          y={y + 4}
          textAnchor={Math.abs(x - width / 2) < 1 ? "middle" : sideAnchor}
        >
          {capitalizeText(axis)}
        </ChartLabel>
      </G>
    );
  }

  function renderSeries({ values }: RadarSeries, index: number): ReactNode {
    const color = index === 0 ? palette.accent : palette.caution;
    const points = axes.flatMap((axis) =>
      values[axis] === undefined ? [] : [getPoint(axis, values[axis] / max)]
    );
    return (
      <G key={index}>
        {points.length > 1 && (
          <Polygon
            points={points.join(" ")}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={index === 0 ? undefined : "5 4"}
          />
        )}
        {points.map(([x, y], pointIndex) => (
          <Circle key={pointIndex} cx={x} cy={y} r={3} fill={color} />
        ))}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={allSeries.map(describeSeries).join(". ")}
      onLayout={handleLayout}
      style={{ height }}
    >
      {radius > 0 && (
        <Svg width={width} height={height}>
          {RING_FRACTIONS.map((fraction) => (
            <Polygon
              key={fraction}
              points={axes.map((axis) => getPoint(axis, fraction)).join(" ")}
              fill="none"
              stroke={palette.outline}
            />
          ))}
          {axes.map(renderAxis)}
          {allSeries.map(renderSeries)}
        </Svg>
      )}
    </View>
  );
}
