// SVG geometry around the origin. Angles are in degrees, clockwise from the top.
import { arc, pointRadial } from 'd3-shape';

import { RADIANS_PER_DEGREE } from '@/domain/math';

export type RadiusRange = readonly [innerRadius: number, outerRadius: number];

const createArc = arc();

export function getPolarPoint(angleDeg: number, radius: number): [x: number, y: number] {
  return pointRadial(angleDeg * RADIANS_PER_DEGREE, radius);
}

/** One path with a radial line at each angle. */
export function createRaysPath(
  anglesDeg: readonly number[],
  [innerRadius, outerRadius]: RadiusRange,
): string {
  return anglesDeg
    .map((angleDeg) => {
      const [x, y] = getPolarPoint(angleDeg, 1);
      const formatPoint = (radius: number): string =>
        `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
      return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
    })
    .join('');
}

export function createSectorPath(
  startDeg: number,
  endDeg: number,
  [innerRadius, outerRadius]: RadiusRange,
): string {
  const startAngle = startDeg * RADIANS_PER_DEGREE;
  const endAngle = endDeg * RADIANS_PER_DEGREE;
  return createArc({ startAngle, endAngle, innerRadius, outerRadius }) ?? '';
}

export function createViewBox(diameter: number): string {
  return `${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`;
}
