import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText, ListCard, ListRow, TermLink } from '@/components';
import {
  CIVIL_TWILIGHT_RANGE,
  type ElevationRange,
  getWholeIntervals,
  type LightPhase,
  PHASE_RANGES,
} from '@/domain/solar';
import type { SelectionProps } from '@/hooks';
import { formatLightInterval, type GlossaryTerm, translate } from '@/locales';
import { PHASE_COLORS, RADII } from '@/theme';

const ROWS: { term: GlossaryTerm; phase: LightPhase; range: ElevationRange }[] = [
  { term: 'goldenHour', phase: 'golden', range: PHASE_RANGES.golden },
  { term: 'civilTwilight', phase: 'blue', range: CIVIL_TWILIGHT_RANGE },
  { term: 'nauticalTwilight', phase: 'nautical', range: PHASE_RANGES.nautical },
  { term: 'astronomicalTwilight', phase: 'astronomical', range: PHASE_RANGES.astronomical },
];

function RangeTimes({
  selection: { place, day, clockFormat },
  range,
}: SelectionProps & { range: ElevationRange }): ReactElement {
  const intervals = getWholeIntervals(place, day, range);
  if (intervals.length === 0) {
    const isTooDark = day.elevationRange.maxDeg < range.minDeg;
    return (
      <ControlText variant="caption" color="textMuted">
        {translate(isTooDark ? 'almanac.tooDark' : 'almanac.tooBright')}
      </ControlText>
    );
  }

  return (
    <View>
      {intervals.map((interval, index) => (
        <ControlText
          key={index}
          variant={clockFormat.use24h ? 'subheadMedium' : 'captionMedium'}
          align="right"
          isTabular
        >
          {formatLightInterval(interval, day, clockFormat)}
        </ControlText>
      ))}
    </View>
  );
}

export function TwilightList({ selection }: SelectionProps): ReactElement {
  return (
    <ListCard title={translate('almanac.twilight')}>
      {ROWS.map(({ term, phase, range }) => (
        <ListRow
          key={term}
          leading={<View style={[styles.swatch, { backgroundColor: PHASE_COLORS[phase] }]} />}
          title={<TermLink term={term} />}
          time={<RangeTimes selection={selection} range={range} />}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ swatch: { width: 6, height: 32, borderRadius: RADII.pill } });
