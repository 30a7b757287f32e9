import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  EventTime,
  Icon,
  LightBar,
  Row,
  type RowPressProps,
  TimeText,
  Touchable,
} from '@/components';
import type { Place } from '@/domain/places';
import { computeDaySolar } from '@/domain/solar';
import {
  useAppState,
  useClockFormat,
  useIsCompact,
  useLightPhase,
  useNow,
  useToday,
} from '@/hooks';
import {
  type ClockFormat,
  formatClock,
  formatPolarState,
  formatSunTimes,
  joinDetails,
} from '@/locales';
import { selectActivePlace } from '@/store';
import { PHASE_SKIES, SPACING } from '@/theme';

function LocalClock({ clockFormat }: { clockFormat: ClockFormat }): ReactElement {
  return (
    <TimeText color="onSky" style={useIsCompact() ? styles.compactClock : styles.clock}>
      {formatClock(useNow(), clockFormat)}
    </TimeText>
  );
}

interface PlaceCardProps extends RowPressProps {
  place: Place;
  details: string;
}

/** A place under its own current sky. */
export function PlaceCard({ place, details, ...pressProps }: PlaceCardProps): ReactElement {
  const clockFormat = useClockFormat(place.timeZoneId);
  const today = useToday(place.timeZoneId);
  const phase = useLightPhase(place);
  const isSelected = useAppState((state) => selectActivePlace(state)?.id === place.id);
  const day = useMemo(() => computeDaySolar(place, today), [place, today]);
  const timeProps = { day, clockFormat, variant: 'subheadMedium', color: 'onSky' } as const;

  return (
    <Touchable aria-selected={isSelected} {...pressProps}>
      <Card sky={PHASE_SKIES[phase]}>
        <Column>
          <Row gap="sm">
            <Row isFlexible style={styles.heading}>
              {place.isCurrent && <Icon name="navigate" size={16} color="onSky" />}
              <AppText variant="headline" color="onSky" numberOfLines={2} style={styles.name}>
                {place.name}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={18} color="onSky" />}
            </Row>
            <LocalClock clockFormat={clockFormat} />
          </Row>
          <AppText variant="caption" color="onSky">
            {joinDetails(formatPolarState(day), details)}
          </AppText>
        </Column>
        <Row gap="xs" collapsable={false} aria-label={formatSunTimes(day, clockFormat)}>
          <Icon name="arrow-up" size={14} color="onSky" />
          <EventTime eventType="sunrise" {...timeProps} />
          <Row isFlexible style={styles.bar}>
            <LightBar day={day} />
          </Row>
          <Icon name="arrow-down" size={14} color="onSky" />
          <EventTime eventType="sunset" {...timeProps} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  name: { flexShrink: 1 },
  clock: { fontSize: 26, flexShrink: 0 },
  compactClock: { fontSize: 18, flexShrink: 0 },
  bar: { marginHorizontal: SPACING.sm },
});
