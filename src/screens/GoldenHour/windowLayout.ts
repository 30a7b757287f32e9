import { clamp } from '@/domain/math';
import type { GoldenWindow } from '@/domain/solar';
import { getInstantAtFraction, type Interval } from '@/domain/time';

/** Share of the window's length that the chart shows before and after it. */
const MARGIN_FRACTION = 0.18;

export function getChartInterval(goldenWindow: GoldenWindow): Interval {
  return {
    start: getInstantAtFraction(goldenWindow, -MARGIN_FRACTION),
    end: getInstantAtFraction(goldenWindow, 1 + MARGIN_FRACTION),
  };
}

/** Left edges of labels that are as close to ascending `centers` as they can be without overlap. */
export function layOutLabels(centers: number[], labelWidth: number, totalWidth: number): number[] {
  let minLeft = 0;
  return centers.map((center, index) => {
    const maxLeft = totalWidth - (centers.length - index) * labelWidth;
    const left = clamp(center - labelWidth / 2, minLeft, maxLeft);
    minLeft = left + labelWidth;
    return left;
  });
}
