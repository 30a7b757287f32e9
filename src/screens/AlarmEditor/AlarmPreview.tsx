import { memo, type ReactElement, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AppText,
  BothClocksNote,
  Card,
  Column,
  ControlText,
  EVENT_BADGES,
  Note,
  Row,
  TimeText,
} from '@/components';
import {
  type AlarmDraft,
  type AlarmLocation,
  computeOccurrences,
  getRetainedFiredDate,
  ONCE,
  skipsMissingEvent,
} from '@/domain/alarms';
import { getLocalDate } from '@/domain/time';
import { useAppState, useIsCompact, useNow } from '@/hooks';
import {
  formatAlarmTiming,
  formatDay,
  formatEventPeriod,
  formatMissingOccurrence,
  formatTime,
  joinDetails,
  translate,
} from '@/locales';
import { createStyleHook, PHASE_SKIES, RADII, SPACING } from '@/theme';

import { toAlarmDraft } from './alarmForm';
import { useFormLocation } from './useAlarmField';

const OCCURRENCE_COUNT = 3;

function formatCaption({ repeatDays }: AlarmDraft, location: AlarmLocation | null): string {
  if (!location) return translate('alarmEditor.noPreview');
  const schedule = repeatDays === ONCE ? 'once' : 'next';
  return 'name' in location
    ? translate(`alarmEditor.preview.${schedule}`, { place: location.name })
    : translate(`alarmEditor.previewHere.${schedule}`);
}

function Occurrences({
  draft,
  location,
}: {
  draft: AlarmDraft;
  location: AlarmLocation;
}): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { today, clockFormat } = useFormLocation();
  const query = { location, now: useNow() };
  const storedAlarm = useAppState(({ alarms }) => alarms.find(({ id }) => id === draft.id));
  const rule = { ...draft, lastFiredDate: getRetainedFiredDate(draft, storedAlarm, query.now) };
  const occurrences = computeOccurrences(rule, { ...query, occurrenceCount: OCCURRENCE_COUNT });
  const next = occurrences.at(0);

  if (!next) {
    const reason =
      draft.repeatDays === ONCE
        ? translate('alarmEditor.previewPassed')
        : formatMissingOccurrence(draft, null, today);
    return <Note icon="time-outline" text={reason} color="onSky" />;
  }

  return (
    <>
      {skipsMissingEvent(rule, query, next.date) && (
        <Note
          icon="time-outline"
          text={formatMissingOccurrence(draft, next.date, today)}
          color="onSky"
        />
      )}
      <Row gap={isCompact ? 'xs' : 'sm'}>
        {occurrences.map(({ date, fireAt }) => (
          <Column
            key={date}
            accessible
            isFlexible
            testID="preview-occurrence"
            style={styles.occurrence}
          >
            <ControlText
              variant={isCompact ? 'label' : 'caption'}
              color="onSky"
              adjustsFontSizeToFit
            >
              {formatDay(getLocalDate(location.timeZoneId, fireAt), today)}
            </ControlText>
            <TimeText color="onSky" style={isCompact && styles.compactTime}>
              {formatTime(fireAt, clockFormat)}
            </TimeText>
          </Column>
        ))}
      </Row>
      <BothClocksNote location={location} fireAt={next.fireAt} color="onSky" />
    </>
  );
}

const PreviewCard = memo(function PreviewCard({ draft }: { draft: AlarmDraft }): ReactElement {
  const { location } = useFormLocation();

  return (
    <Card sky={PHASE_SKIES[EVENT_BADGES[draft.eventType].phase]}>
      <Column>
        <AppText variant="time" color="onSky">
          {formatAlarmTiming(draft)}
        </AppText>
        <AppText variant="caption" color="onSky">
          {joinDetails(formatEventPeriod(draft.eventType), formatCaption(draft, location))}
        </AppText>
      </Column>
      {location && <Occurrences draft={draft} location={location} />}
    </Card>
  );
});

/** Renders after the field that the user is changing. */
export function AlarmPreview(): ReactElement {
  return <PreviewCard draft={useDeferredValue(useWatch({ compute: toAlarmDraft }))} />;
}

const useStyles = createStyleHook((colors) => ({
  occurrence: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.skyShade,
  },
  compactTime: { fontSize: 19 },
}));
