import { line } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ChartLabel, SunMarker } from '@/components';
import { clamp } from '@/domain/math';
import {
  computeSunPosition,
  type GoldenMarker,
  HORIZON_ELEVATION_DEG,
  sampleSunPath,
} from '@/domain/solar';
import { getIntervalFraction, type Interval } from '@/domain/time';
import { type SelectionProps, useCardContentWidth, useNow } from '@/hooks';
import { translate } from '@/locales';
import { LIGHT_SPECTRUM, PHASE_COLORS, RADII, useTheme } from '@/theme';

const HEIGHT = 132;
const STEP_COUNT = 32;
const TOP_ELEVATION_DEG = 9;
const BOTTOM_ELEVATION_DEG = -7;

function getY(elevationDeg: number): number {
  return (HEIGHT * (TOP_ELEVATION_DEG - elevationDeg)) / (TOP_ELEVATION_DEG - BOTTOM_ELEVATION_DEG);
}

interface LiveSunProps {
  interval: Interval;
  getPoint: (instant: Date) => [number, number];
}

function LiveSun({ interval, getPoint }: LiveSunProps): ReactElement | null {
  const now = useNow();
  if (now < interval.start || now > interval.end) return null;

  const [x, y] = getPoint(now);
  return <SunMarker x={x} y={y} />;
}

interface WindowChartProps extends SelectionProps {
  interval: Interval;
  markers: GoldenMarker[];
}

/** The sun's path over the colour of the light at each moment. */
export function WindowChart({
  selection: { place },
  interval,
  markers,
}: WindowChartProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const width = useCardContentWidth();
  const samples = sampleSunPath(place, interval, STEP_COUNT);
  const horizonY = getY(HORIZON_ELEVATION_DEG);
  const path = line()(
    samples.map(({ elevationDeg }, index) => [(width * index) / STEP_COUNT, getY(elevationDeg)]),
  );
  // The label goes where the path is highest, which is furthest from it.
  const highestSample = samples.reduce((first, second) =>
    second.elevationDeg > first.elevationDeg ? second : first,
  );

  function getPoint(instant: Date): [number, number] {
    return [
      width * getIntervalFraction(interval, instant),
      getY(computeSunPosition(place, instant).elevationDeg),
    ];
  }

  return (
    <View accessible role="img" aria-label={translate('golden.pathSummary')} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {samples.map(({ elevationDeg }, index) => (
              <Stop
                key={index}
                offset={index / STEP_COUNT}
                stopColor={interpolateColor(
                  elevationDeg,
                  LIGHT_SPECTRUM.elevationsDeg,
                  LIGHT_SPECTRUM.colors,
                )}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Rect
          y={horizonY}
          width={width}
          height={HEIGHT - horizonY}
          fill={PHASE_COLORS.astronomical}
          opacity={0.82}
        />
        <ChartLabel
          x={clamp(getPoint(highestSample.instant)[0], 32, width - 32)}
          y={horizonY + 16}
          color="onSky"
        >
          {translate('common.horizon')}
        </ChartLabel>
        <Path
          d={path ?? ''}
          fill="none"
          stroke={colors.onSky}
          strokeWidth={1.8}
          strokeDasharray="3 5"
          strokeLinecap="round"
        />
        {markers.map(({ instant }, index) => {
          const [x, y] = getPoint(instant);
          const isBelowHorizon = y > horizonY + 1;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={7}
              fill={isBelowHorizon ? PHASE_COLORS.astronomical : colors.onSky}
              stroke={isBelowHorizon ? colors.onSky : colors.primary}
              strokeWidth={1.8}
            />
          );
        })}
      </Svg>
      <LiveSun interval={interval} getPoint={getPoint} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { borderRadius: RADII.field, overflow: 'hidden' } });
