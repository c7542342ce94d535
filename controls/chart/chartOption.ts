import type { EChartsCoreOption } from 'echarts/core';
import { fonts, typography, type ColorName, type Palette } from '../../theme';

export interface ChartPoint {
  /** Epoch milliseconds. */
  timestamp: number;
  value: number;
  color: ColorName;
}

export interface ChartData {
  /** In ascending time order. */
  points: ChartPoint[];
  /** The shaded target range. */
  band: { min: number; max: number };
}

export const AXIS_WIDTH = 48;
const RANGE_PADDING_RATIO = 0.12;
const MAX_LARGE_SYMBOL_COUNT = 40;

function computeValueAxis({ points, band }: ChartData) {
  const values = [band.min, band.max, ...points.map(point => point.value)];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = (highest - lowest) * RANGE_PADDING_RATIO;
  // The band's edges are always labeled. An extreme is labeled if it clears them.
  const extremes = [lowest, highest].filter(
    value => value < band.min - padding || value > band.max + padding,
  );
  return {
    min: lowest - padding,
    max: highest + padding,
    labelValues: [band.min, band.max, ...extremes].sort((a, b) => a - b),
  };
}

export function buildChartOption(
  data: ChartData,
  palette: Palette,
): EChartsCoreOption {
  const { points, band } = data;
  const { min, max, labelValues } = computeValueAxis(data);
  const firstTimestamp = points[0].timestamp;
  const lastTimestamp = points[points.length - 1].timestamp;
  const timePaddingMs = Math.max(1, (lastTimestamp - firstTimestamp) * 0.03);
  return {
    animation: false,
    grid: {
      left: AXIS_WIDTH,
      right: 0,
      top: 0,
      bottom: 0,
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'value',
      show: false,
      min: firstTimestamp - timePaddingMs,
      max: lastTimestamp + timePaddingMs,
    },
    yAxis: {
      min,
      max,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { show: false },
      axisLabel: {
        customValues: labelValues,
        hideOverlap: true,
        formatter: (value: number) => String(Number(value.toPrecision(3))),
        color: palette.dim,
        fontFamily: fonts.regular,
        fontSize: typography.annotation.fontSize,
      },
    },
    series: {
      type: 'line',
      silent: true,
      symbol: 'circle',
      symbolSize: points.length > MAX_LARGE_SYMBOL_COUNT ? 4 : 10,
      lineStyle: { color: palette.dim, width: 1.5 },
      data: points.map(point => ({
        value: [point.timestamp, point.value],
        itemStyle: { color: palette[point.color] },
      })),
      markArea: {
        silent: true,
        itemStyle: { color: palette.goodBand },
        data: [[{ yAxis: band.min }, { yAxis: band.max }]],
      },
    },
  };
}
