import { multiples, roundStep } from '../../../domain/depthProfile';
import { formatAmount, fromHundredths } from '../../../domain/feet';
import type { Bucket } from './timeline';

export const SERIES = ['drilled', 'installed'] as const;
export type Series = (typeof SERIES)[number];
export const SERIES_LABELS: Record<Series, string> = { drilled: 'Drilled', installed: 'Installed' };

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartSlot extends Record<Series, Box> {
  bucket: Bucket;
  /** The column that holds both bars. */
  column: Box;
  labelled: boolean;
}

export interface BarChart {
  plot: Box;
  ticks: { y: number; label: string }[];
  slots: ChartSlot[];
}

/** Lays the chart out for the screen and the PDF alike. The room around the plot suits labels of `fontSize`. */
export function barChart(buckets: readonly Bucket[], width: number, height: number, fontSize: number): BarChart {
  const tallest = fromHundredths(Math.max(100, ...buckets.flatMap(bucket => [bucket.drilled, bucket.installed])));
  const step = roundStep(tallest, 4);
  const ceiling = step * Math.ceil(tallest / step);
  const textWidth = (text: string): number => (text.length * 0.62 + 0.8) * fontSize;
  const left = textWidth(formatAmount(ceiling));
  const plot = { x: left, y: fontSize, width: width - left, height: height - 2.8 * fontSize };
  const heightOf = (feet: number): number => (plot.height * feet) / ceiling;
  const floor = plot.y + plot.height;

  const pitch = plot.width / Math.max(1, buckets.length);
  const barWidth = Math.min(pitch * 0.36, 2.4 * fontSize);
  const labelWidth = Math.max(0, ...buckets.map(bucket => textWidth(bucket.label)));
  const labelEvery = Math.ceil(labelWidth / pitch);
  const slots = buckets.map((bucket, index) => {
    const middle = plot.x + pitch * (index + 0.5);
    const bar = (series: Series, x: number): Box => {
      const tall = bucket[series] === 0 ? 0 : Math.max(1, heightOf(fromHundredths(bucket[series])));
      return { x, y: floor - tall, width: barWidth, height: tall };
    };
    return {
      bucket,
      column: { ...plot, x: middle - pitch / 2, width: pitch },
      drilled: bar('drilled', middle - barWidth - pitch * 0.01),
      installed: bar('installed', middle + pitch * 0.01),
      labelled: index % labelEvery === 0 && middle + labelWidth / 2 <= width + 0.4 * fontSize,
    };
  });
  const ticks = multiples(step, 0, ceiling).map(feet => ({ y: floor - heightOf(feet), label: formatAmount(feet) }));
  return { plot, ticks, slots };
}
