import { memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components';
import { createRange } from '@/domain/math';
import { LIGHT_PHASES } from '@/domain/solar';
import { createMonthStart, getDaysBetween, getYear, MINUTES_PER_DAY } from '@/domain/time';
import { type SelectionProps, useCardContentWidth } from '@/hooks';
import { formatDate, formatHour, translate } from '@/locales';
import { createStyleHook, PHASE_COLORS } from '@/theme';

import { useYearPaths } from './useYearPaths';
import type { PhasePaths } from './yearPaths';

const PLOT_HEIGHT = 140;
const AXIS_HEIGHT = 18;
const LABELLED_HOURS = [6, 12, 18];

const YearPlot = memo(function YearPlot({
  paths,
  dayCount,
}: {
  paths: PhasePaths;
  dayCount: number;
}): ReactElement {
  return (
    <Svg
      width="100%"
      height={PLOT_HEIGHT}
      viewBox={`0 0 ${dayCount} ${MINUTES_PER_DAY}`}
      preserveAspectRatio="none"
    >
      <Rect width={dayCount} height={MINUTES_PER_DAY} fill={PHASE_COLORS.night} />
      {LIGHT_PHASES.map((phase) => (
        <Path key={phase} d={paths[phase]} fill={PHASE_COLORS[phase]} />
      ))}
    </Svg>
  );
});

/** The light by the clock on each day of the selected year, with the selected date marked. */
export function YearChart({
  selection: { place, date, clockFormat },
}: SelectionProps): ReactElement {
  const styles = useStyles();
  const year = getYear(date);
  const paths = useYearPaths(place, year);
  const width = useCardContentWidth();
  const axisWidth = clockFormat.use24h ? 22 : 40;
  const plotWidth = width - axisWidth;
  const yearStart = createMonthStart(year, 0);
  const dayCount = getDaysBetween(yearStart, createMonthStart(year, 12));
  const markerX = (plotWidth * (getDaysBetween(yearStart, date) + 0.5)) / dayCount;

  return (
    <View accessible role="img" aria-label={translate('almanac.yearSummary', { year })}>
      <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
        {LABELLED_HOURS.map((hour) => (
          <ChartLabel key={hour} y={(PLOT_HEIGHT * hour) / 24 + 4} textAnchor="start">
            {formatHour(hour, clockFormat.use24h)}
          </ChartLabel>
        ))}
        {createRange(12).map((monthIndex) => (
          <ChartLabel
            key={monthIndex}
            x={axisWidth + (plotWidth * (monthIndex + 0.5)) / 12}
            y={PLOT_HEIGHT + 15}
          >
            {formatDate(createMonthStart(year, monthIndex), 'narrowMonth')}
          </ChartLabel>
        ))}
      </Svg>
      <View style={[styles.plot, { width: plotWidth }]}>
        {paths ? (
          <YearPlot paths={paths} dayCount={dayCount} />
        ) : (
          <ActivityIndicator color={PHASE_COLORS.golden} />
        )}
        <View style={[styles.marker, { left: markerX - 1 }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  plot: {
    position: 'absolute',
    right: 0,
    height: PLOT_HEIGHT,
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.track}`,
    backgroundColor: PHASE_COLORS.night,
  },
  marker: {
    position: 'absolute',
    width: 2,
    height: PLOT_HEIGHT,
    backgroundColor: colors.onSky,
    boxShadow: `0 0 2px 1px ${colors.skyShade}`,
  },
}));
