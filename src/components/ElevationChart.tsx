import { area, line } from 'd3-shape';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import {
  computeSunPosition,
  type DaySolar,
  getPhaseIntervals,
  sampleSunPath,
  type SunSample,
} from '@/domain/solar';
import { getDurationMin, getIntervalFraction, listQuarterHours } from '@/domain/time';
import { type SelectionProps, useCardContentWidth } from '@/hooks';
import { formatHour, translate } from '@/locales';
import { createStyleHook, PHASE_COLORS, useTheme } from '@/theme';

import { SLIDER_THUMB_SIZE } from './AppSlider';
import { ChartLabel } from './ChartLabel';
import { SunMarker } from './SunMarker';

const PLOT_HEIGHT = 136;
const AXIS_HEIGHT = 20;
/** Aligns the plot with the track of a slider below the chart. */
const INSET = SLIDER_THUMB_SIZE / 2;
const SAMPLE_INTERVAL_MIN = 15;
const MIN_RANGE_DEG = 6;
const LABEL_MARGIN = 18;

interface ChartScale {
  width: number;
  getX: (instant: Date) => number;
  getY: (elevationDeg: number) => number;
}

function createScale(day: DaySolar, width: number): ChartScale {
  const topDeg = Math.max(day.elevationRange.maxDeg, MIN_RANGE_DEG);
  const bottomDeg = Math.min(day.elevationRange.minDeg, -MIN_RANGE_DEG);
  return {
    width,
    getX: (instant) => INSET + (width - 2 * INSET) * getIntervalFraction(day, instant),
    getY: (elevationDeg) =>
      INSET + ((PLOT_HEIGHT - 2 * INSET) * (topDeg - elevationDeg)) / (topDeg - bottomDeg),
  };
}

const Plot = memo(function Plot({
  selection,
  scale,
}: SelectionProps & { scale: ChartScale }): ReactElement {
  const { place, day, clockFormat } = selection;
  const { width, getX, getY } = scale;
  const { colors } = useTheme();
  const horizonY = getY(0);
  const getSampleX = ({ instant }: SunSample): number => getX(instant);
  const getSampleY = ({ elevationDeg }: SunSample): number => getY(elevationDeg);

  const phases = getPhaseIntervals(day).map((interval) => ({
    phase: interval.phase,
    samples: sampleSunPath(
      place,
      interval,
      1 + Math.floor(getDurationMin(interval) / SAMPLE_INTERVAL_MIN),
    ),
  }));
  const labelIntervalMin = clockFormat.use24h ? 180 : 360;
  const hourMarks = listQuarterHours(place.timeZoneId, day).filter(
    ({ instant, minuteOfDay }) =>
      minuteOfDay % labelIntervalMin === 0 &&
      getX(instant) > LABEL_MARGIN &&
      getX(instant) < width - LABEL_MARGIN,
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
      {phases.map(({ phase, samples }, index) => (
        <Path
          key={index}
          d={area(getSampleX, horizonY, getSampleY)(samples) ?? ''}
          fill={PHASE_COLORS[phase]}
          stroke={PHASE_COLORS[phase]}
          strokeWidth={0.5}
        />
      ))}
      <Path
        d={line(getSampleX, getSampleY)(phases.flatMap(({ samples }) => samples)) ?? ''}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.3}
      />
      <Line x2={width} y1={horizonY} y2={horizonY} stroke={colors.textMuted} strokeWidth={0.8} />
      <ChartLabel
        y={horizonY + (day.elevationRange.minDeg > -MIN_RANGE_DEG / 2 ? 18 : -6)}
        textAnchor="start"
      >
        {translate('common.horizon')}
      </ChartLabel>
      {hourMarks.map(({ instant, minuteOfDay }, index) => (
        <ChartLabel key={index} x={getX(instant)} y={PLOT_HEIGHT + 14}>
          {formatHour(minuteOfDay / 60, clockFormat.use24h)}
        </ChartLabel>
      ))}
    </Svg>
  );
});

interface ElevationChartProps extends SelectionProps {
  /** Marks the sun at this instant of the solar day. */
  instant?: Date;
}

/** The sun's elevation over the selected solar day, coloured by light phase. */
export function ElevationChart({ selection, instant }: ElevationChartProps): ReactElement {
  const { place, day } = selection;
  const styles = useStyles();
  const width = useCardContentWidth();
  const scale = useMemo(() => createScale(day, width), [day, width]);

  return (
    <View accessible role="img" aria-label={translate('almanac.elevationSummary')}>
      <Plot selection={selection} scale={scale} />
      {instant && (
        <>
          <View style={[styles.cursor, { left: scale.getX(instant) - 0.5 }]} />
          <SunMarker
            x={scale.getX(instant)}
            y={scale.getY(computeSunPosition(place, instant).elevationDeg)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cursor: {
    position: 'absolute',
    width: 1,
    height: PLOT_HEIGHT,
    opacity: 0.6,
    backgroundColor: colors.primary,
  },
}));
