import type { PropsWithChildren, ReactElement } from 'react';

import { AppText, Chip, Column, TimeText } from '@/components';
import {
  findNextEvent,
  findNextHorizonEvent,
  getDayLengthMin,
  type SolarEvent,
} from '@/domain/solar';
import { getMinutesUntil, MINUTES_PER_DAY } from '@/domain/time';
import { type Selection, type SelectionProps, useActions, useNow } from '@/hooks';
import {
  formatCountdown,
  formatDuration,
  formatPolarState,
  formatTime,
  formatUpcomingDate,
  getDisplayedDate,
  joinDetails,
  translate,
} from '@/locales';
import { createStyleHook, RADII, SPACING, TOUCH_SIZE } from '@/theme';

function Headline({
  value,
  caption,
  children,
}: PropsWithChildren<{ value: string; caption: string }>): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="xs" style={styles.headline}>
      <Column accessible testID="headline">
        <TimeText variant="display" color="onSky" align="center">
          {value}
        </TimeText>
        <AppText variant="subheadMedium" color="onSky" align="center" style={styles.caption}>
          {caption}
        </AppText>
      </Column>
      <Column style={styles.footer}>{children}</Column>
    </Column>
  );
}

function formatCountdownCaption(
  { eventType, instant }: SolarEvent,
  { place, today }: Selection,
  now: Date,
): string {
  if (getMinutesUntil(instant, now) < MINUTES_PER_DAY) {
    return translate(eventType === 'sunset' ? 'today.daylightLeft' : 'today.untilSunrise');
  }
  return translate('today.untilEventOn', {
    event: translate(`events.${eventType}.noun`),
    date: formatUpcomingDate(getDisplayedDate(place.timeZoneId, instant), today),
  });
}

export function Countdown({ selection }: SelectionProps): ReactElement {
  const { place, day, clockFormat } = selection;
  const styles = useStyles();
  const now = useNow();
  const horizonEvent = findNextHorizonEvent(place, now);
  const nextEvent = findNextEvent(place, now);

  return (
    <Headline
      value={formatCountdown(getMinutesUntil(horizonEvent.instant, now))}
      caption={joinDetails(
        formatCountdownCaption(horizonEvent, selection, now),
        formatPolarState(day),
      )}
    >
      <Column style={styles.nextEvent}>
        <AppText variant="subheadMedium" color="onSky" align="center" style={styles.nextEventText}>
          {translate('today.next', {
            event: translate(`events.${nextEvent.eventType}.name`),
            time: formatTime(nextEvent.instant, clockFormat),
          })}
        </AppText>
      </Column>
    </Headline>
  );
}

/** Replaces the countdown on a date other than today. */
export function DayLength({ selection: { day } }: SelectionProps): ReactElement {
  const styles = useStyles();
  const { setSelectedDate } = useActions();
  const hasDaylight = day.polar !== 'polarNight';

  return (
    <Headline
      value={hasDaylight ? formatDuration(getDayLengthMin(day)) : translate('today.noDaylight')}
      caption={joinDetails(hasDaylight && translate('today.dayLength'), formatPolarState(day))}
    >
      <Chip
        label={translate('time.today')}
        aria-label={translate('datePicker.backToToday')}
        icon="arrow-undo"
        tone="sky"
        onPress={() => setSelectedDate(null)}
        style={styles.todayChip}
      />
    </Headline>
  );
}

const useStyles = createStyleHook((colors) => ({
  headline: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
  caption: { marginBottom: SPACING.xs },
  footer: { minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  nextEvent: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: colors.skyShade,
  },
  nextEventText: { fontSize: 14 },
  todayChip: { paddingHorizontal: SPACING.xl, backgroundColor: colors.skyShade },
}));
