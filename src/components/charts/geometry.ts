import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";

import { clampValue } from "@/src/domain/statistics";

/** The rectangle that holds a chart's marks. Its left edge is at 0. */
export type Plot = { width: number; top: number; bottom: number };

export type Bar = { x: number; y: number; width: number; height: number; rx: number };
export type BarLayout = { bars: Bar[]; getY: (value: number) => number };
export type LineLayout = { points: [x: number, y: number][]; linePath: string; areaPath: string };

const BAR_GAP_FRACTION = 0.3;
const MAX_BAR_WIDTH = 36;
const MAX_BAR_RADIUS = 6;
/** A value of 0 still leaves a mark. */
const MIN_BAR_HEIGHT = 2;
/** A line chart spans at least this range, so that a change of one point looks small. */
const MIN_LINE_RANGE = 20;
/** Keeps the lowest point of a line above the bottom of its area. */
const LINE_RANGE_PADDING = 1.3;

/** Every chart divides its width into one equal band per value. */
export function getBandCenter(index: number, count: number, width: number): number {
  return ((index + 0.5) / count) * width;
}

export function findBandIndex(x: number, count: number, width: number): number {
  return clampValue(Math.floor((x / width) * count), 0, count - 1);
}

/** Returns the bands to label, counted back from the last, at least `labelWidth` apart. */
export function listLabelIndexes(count: number, width: number, labelWidth: number): number[] {
  const step = Math.ceil(labelWidth / (width / count));
  return Array.from({ length: count }, (_, index) => index).filter(
    (index) => (count - 1 - index) % step === 0,
  );
}

/** Bars grow up or down from 0. The axis holds 0, every value and every `referenceValues` entry. */
export function layoutBars(values: number[], referenceValues: number[], plot: Plot): BarLayout {
  const extent = [0, ...values, ...referenceValues];
  const getY = scaleLinear([Math.min(...extent), Math.max(...extent)], [plot.bottom, plot.top]);
  const width = Math.min(MAX_BAR_WIDTH, (plot.width / values.length) * (1 - BAR_GAP_FRACTION));
  const bars = values.map((value, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(0)));
    return {
      x: getBandCenter(index, values.length, plot.width) - width / 2,
      y: value < 0 ? getY(0) : getY(0) - height,
      width,
      height,
      rx: Math.min(MAX_BAR_RADIUS, width / 2, height / 2),
    };
  });
  return { bars, getY };
}

/** `values` must not be empty. */
export function layoutLine(values: number[], plot: Plot): LineLayout {
  const highest = Math.max(...values);
  const range = Math.max(MIN_LINE_RANGE, (highest - Math.min(...values)) * LINE_RANGE_PADDING);
  const getY = scaleLinear([highest - range, highest], [plot.bottom, plot.top]);
  const points = values.map((value, index): [number, number] => [
    getBandCenter(index, values.length, plot.width),
    getY(value),
  ]);
  return {
    points,
    linePath: line()(points) ?? "",
    areaPath:
      area()
        .y0(plot.bottom)
        .y1((point) => point[1])(points) ?? "",
  };
}

/** Returns the y of the highest point within `distance` of `x`, above which a label is clear. */
export function findTopNear(points: LineLayout["points"], x: number, distance: number): number {
  const nearPoints = points.filter((point) => Math.abs(point[0] - x) <= distance);
  return Math.min(...nearPoints.map((point) => point[1]));
}
