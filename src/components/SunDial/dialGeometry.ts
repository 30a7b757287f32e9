import { type DaySolar, getPhaseIntervals, type LightPhase } from '@/domain/solar';
import { listQuarterHours, MS_PER_DAY } from '@/domain/time';

import { createSectorPath, type RadiusRange } from '../polarGeometry';

export const DIAL_DIAMETER = 320;
export const FACE_RADIUS = 89;
export const SUN_ORBIT_RADIUS = 109;
export const PHASE_RING_RADIUS = 130;
export const HOUR_RING_RADIUS = 157;

/** Degrees clockwise from solar noon, which is at the top. */
export function getDialAngle(day: DaySolar, instant: Date): number {
  return (360 * (instant.getTime() - day.events.solarNoon.getTime())) / MS_PER_DAY;
}

export interface DialMark {
  angleDeg: number;
  minuteOfDay: number;
}

/** Marks sit at their real instants, so a daylight-saving day needs no special case. */
export function listDialMarks(day: DaySolar, timeZoneId: string): DialMark[] {
  const { solarMidnight } = day.events;
  const fullTurn = { start: new Date(solarMidnight.getTime() - MS_PER_DAY), end: solarMidnight };
  return listQuarterHours(timeZoneId, fullTurn).map(({ instant, minuteOfDay }) => ({
    angleDeg: getDialAngle(day, instant),
    minuteOfDay,
  }));
}

/** Angles of the marks every `intervalMin`, starting `firstMin` after 00:00. */
export function getMarkAngles(marks: DialMark[], intervalMin: number, firstMin = 0): number[] {
  return marks
    .filter(({ minuteOfDay }) => minuteOfDay % intervalMin === firstMin)
    .map(({ angleDeg }) => angleDeg);
}

export interface DialSector {
  phase: LightPhase;
  startDeg: number;
  endDeg: number;
}

/** A solar day differs from 24 h by up to 30 s, so the outer sectors end exactly at the bottom. */
export function listDialSectors(day: DaySolar): DialSector[] {
  return getPhaseIntervals(day).map(({ phase, start, end }, index, intervals) => ({
    phase,
    startDeg: index === 0 ? -180 : getDialAngle(day, start),
    endDeg: index === intervals.length - 1 ? 180 : getDialAngle(day, end),
  }));
}

/** One path for all sectors of `phase`, so that no seam shows where they touch. */
export function createPhasePath(
  sectors: DialSector[],
  phase: LightPhase,
  radii: RadiusRange,
): string {
  return sectors
    .filter((sector) => sector.phase === phase)
    .map(({ startDeg, endDeg }) => createSectorPath(startDeg, endDeg, radii))
    .join('');
}
