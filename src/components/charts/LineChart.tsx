import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { findMinBy } from "@/domain/collections";
import type { Point } from "@/domain/insights/series";
import type { Quantity } from "@/domain/quantities";
import { joinParts } from "@/domain/text";
import { toDisplayValue } from "@/domain/units";
import { useUnits } from "@/state/hooks";
import { usePalette } from "@/theme/styles";

import { Card } from "../layout/Card";
import { Text } from "../Text";
import { useLayoutSize } from "../useLayoutSize";
import {
  createXScale,
  LinePlot,
  PLOT_HEIGHT,
  type LineSeries,
  type PlotProps
} from "./LinePlot";

interface Props extends PlotProps {
  title: string;
  /** The points are metric values of this quantity. */
  quantity: Quantity;
  badge?: ReactNode;
  /** Names the position of a touched point. */
  formatPosition?: (x: number) => string;
}

function findNearestPoint(points: Point[], x: number): Point | undefined {
  return findMinBy(points, (point) => Math.abs(point.x - x));
}

/** A titled line chart that shows the values under a touch. Renders nothing without points. */
export function LineChart({
  title,
  quantity,
  badge,
  formatPosition,
  series,
  ...plotProps
}: Props): ReactNode {
  const units = useUnits();
  const palette = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const [touchedX, setTouchedX] = useState<number>();
  const unit = units.getUnit(quantity);
  const displayedSeries = useMemo(
    () =>
      series.map(({ name, points }) => ({
        name,
        points: points.map(({ x, y }) => ({ x, y: toDisplayValue(y, unit) }))
      })),
    [series, unit]
  );

  const allPoints = series.flatMap(({ points }) => points);
  if (allPoints.length === 0) return null;

  const xScale = createXScale(plotProps.xDomain, width);
  const selectedX = allPoints.find(({ x }) => x === touchedX)?.x;
  const dashedSeries = series[1]?.points.length ? series[1] : undefined;

  function selectPoint({ nativeEvent }: GestureResponderEvent): void {
    setTouchedX(findNearestPoint(allPoints, xScale.invert(nativeEvent.locationX))?.x);
  }

  function describeSelection(x: number): string {
    const values = series.flatMap(({ name, points }) =>
      points
        .filter((point) => point.x === x)
        .map(
          ({ y }) => `${dashedSeries ? `${name} ` : ""}${units.formatValue(quantity, y)}`
        )
    );
    return joinParts((formatPosition ?? plotProps.formatTick)(x), ...values);
  }

  function describeSeries({ name, points }: LineSeries): string[] {
    const values = points.map(({ y }) => y);
    const [min, max, last] = [
      Math.min(...values),
      Math.max(...values),
      values.at(-1)
    ].map((value) => units.formatValue(quantity, value));
    return values.length > 0 ? [`${name}: from ${min} to ${max}, last ${last}`] : [];
  }

  return (
    <Card
      title={title}
      subtitle={joinParts(unit.label, dashedSeries && `${dashedSeries.name} dashed`)}
      trailing={badge}
    >
      <View
        accessible
        role="img"
        aria-label={series.flatMap(describeSeries).join(". ")}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        style={styles.plot}
      >
        {width > 0 && <LinePlot {...plotProps} series={displayedSeries} width={width} />}
        {selectedX !== undefined && (
          <View
            style={[
              styles.cursor,
              { left: xScale(selectedX), backgroundColor: palette.text }
            ]}
          />
        )}
      </View>
      {selectedX !== undefined && (
        <Text variant="label" aria-live="polite">
          {describeSelection(selectedX)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
  cursor: { position: "absolute", top: 0, bottom: 22, width: 1 }
});
