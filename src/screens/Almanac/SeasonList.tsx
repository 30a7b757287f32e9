import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { AppText, IconBadge, type IconName, ListCard, ListRow, TermLink } from '@/components';
import { findNextSeasonMarkers, type SeasonKind } from '@/domain/solar';
import { getDaysBetween } from '@/domain/time';
import { type SelectionProps, useAppState, useIsCompact } from '@/hooks';
import { formatDate, formatTime, getDisplayedDate, translate } from '@/locales';

/** The season that begins, in each hemisphere. */
const SEASON_ICONS: Record<SeasonKind, { north: IconName; south: IconName }> = {
  marchEquinox: { north: 'flower', south: 'leaf' },
  juneSolstice: { north: 'sunny', south: 'snow' },
  septemberEquinox: { north: 'leaf', south: 'flower' },
  decemberSolstice: { north: 'snow', south: 'sunny' },
};

function formatDistance(dayCount: number, isToday: boolean): string {
  if (dayCount <= 0) return translate(isToday ? 'time.today' : 'almanac.sameDay');
  return translate(isToday ? 'time.in' : 'almanac.later', {
    duration: translate('time.days', { count: dayCount }),
  });
}

export function SeasonList({
  selection: { place, date, day, isToday, clockFormat },
}: SelectionProps): ReactElement {
  const markers = useAppState(
    useShallow(({ now }) => findNextSeasonMarkers(isToday ? now : day.start)),
  );
  const isCompact = useIsCompact();
  const hemisphere = place.latitude < 0 ? 'south' : 'north';

  return (
    <ListCard title={translate('almanac.seasons')}>
      {markers.map(({ kind, instant }) => {
        const markerDate = getDisplayedDate(place.timeZoneId, instant);
        const distance = (
          <AppText variant="caption" color="textMuted">
            {formatDistance(getDaysBetween(date, markerDate), isToday)}
          </AppText>
        );
        return (
          <ListRow
            key={kind}
            leading={<IconBadge icon={SEASON_ICONS[kind][hemisphere]} />}
            title={
              <TermLink term={kind}>
                <AppText
                  variant="caption"
                  color="textMuted"
                >{`${formatDate(markerDate, 'dayMonthYear')}, ${formatTime(instant, clockFormat)}`}</AppText>
                {isCompact && distance}
              </TermLink>
            }
            value={isCompact ? undefined : distance}
          />
        );
      })}
    </ListCard>
  );
}
