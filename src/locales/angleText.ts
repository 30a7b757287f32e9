import type { AngleUnit } from '@/domain/settings';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(azimuthDeg / 45) % COMPASS_POINTS.length];
}

/** "−0.8°" or "−0° 50′". */
export function formatAngle(angleDeg: number, unit: AngleUnit): string {
  const stepsPerDegree = unit === 'decimal' ? 10 : 60;
  const stepCount = Math.round(Math.abs(angleDeg) * stepsPerDegree) % (360 * stepsPerDegree);
  const sign = angleDeg < 0 && stepCount > 0 ? '−' : '';
  const degrees = Math.floor(stepCount / stepsPerDegree);
  const remainder = stepCount % stepsPerDegree;
  return unit === 'decimal'
    ? `${sign}${degrees}.${remainder}°`
    : `${sign}${degrees}°\u00a0${remainder}′`;
}
