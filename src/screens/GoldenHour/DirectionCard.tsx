import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row } from '@/components';
import { modulo } from '@/domain/math';
import {
  computeSunPosition,
  getAzimuthSweepDeg,
  lastsOverADay,
  listGoldenMarkers,
  sampleSunPath,
} from '@/domain/solar';
import { useAppState, useHasLargeText } from '@/hooks';
import { formatAngle, getCompassPoint, translate } from '@/locales';
import { SPACING } from '@/theme';

import { Compass } from './Compass';
import type { GoldenWindowProps } from './goldenProps';

const STEP_COUNT = 8;
const MAX_SINGLE_DIRECTION_SWEEP_DEG = 60;

function formatDirection(azimuthDeg: number): string {
  return translate(`compass.${getCompassPoint(modulo(azimuthDeg, 360))}.name`);
}

function formatTitle(startDeg: number, sweepDeg: number): string {
  return Math.abs(sweepDeg) <= MAX_SINGLE_DIRECTION_SWEEP_DEG
    ? translate('golden.lightFrom', { direction: formatDirection(startDeg + sweepDeg / 2) })
    : translate('golden.lightAcross', {
        start: formatDirection(startDeg),
        end: formatDirection(startDeg + sweepDeg),
      });
}

export function DirectionCard({
  selection: { place, day },
  goldenWindow,
}: GoldenWindowProps): ReactElement {
  const angleUnit = useAppState((state) => state.settings.angleUnit);
  const isCircling = lastsOverADay(goldenWindow);
  const samples = sampleSunPath(place, isCircling ? day : goldenWindow, STEP_COUNT);
  const startDeg = samples[0].azimuthDeg;
  const sweepDeg = getAzimuthSweepDeg(samples);

  const formatAzimuthAt = (instant: Date): string =>
    formatAngle(computeSunPosition(place, instant).azimuthDeg, angleUnit);
  const sentences = [
    translate('golden.sunMoves', {
      start: formatAzimuthAt(goldenWindow.start),
      end: formatAzimuthAt(goldenWindow.end),
    }),
    ...listGoldenMarkers(place, day, goldenWindow).flatMap(({ kind, instant }) =>
      kind === 'sunrise' || kind === 'sunset'
        ? translate(`golden.horizonAzimuth.${kind}`, { azimuth: formatAzimuthAt(instant) })
        : [],
    ),
  ];

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.content}>
        <Compass startAzimuthDeg={startDeg} sweepDeg={sweepDeg} />
        <Column isFlexible gap="xs" style={[styles.text, useHasLargeText() && styles.fullWidth]}>
          <AppText variant="headline">
            {isCircling ? translate('golden.lightAround') : formatTitle(startDeg, sweepDeg)}
          </AppText>
          <AppText variant="subhead" color="textMuted">
            {isCircling ? translate('golden.sunCircles') : sentences.join(' ')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  content: { flexWrap: 'wrap', justifyContent: 'center' },
  fullWidth: { minWidth: '100%' },
  text: { minWidth: 150, padding: SPACING.xs },
});
