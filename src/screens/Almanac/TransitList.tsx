import type { ReactElement } from 'react';

import { AppText, EventBadge, ListCard, ListRow, TermLink } from '@/components';
import { computeSunPosition } from '@/domain/solar';
import { type SelectionProps, useAppState } from '@/hooks';
import { formatAdjacentWeekday, formatAngle, formatTime, joinDetails, translate } from '@/locales';

const TRANSITS = ['solarNoon', 'solarMidnight'] as const;

export function TransitList({
  selection: { place, day, clockFormat },
}: SelectionProps): ReactElement {
  const angleUnit = useAppState((state) => state.settings.angleUnit);

  return (
    <ListCard>
      {TRANSITS.map((eventType) => {
        const instant = day.events[eventType];
        const angle = formatAngle(computeSunPosition(place, instant).elevationDeg, angleUnit);
        const details = joinDetails(
          formatAdjacentWeekday(place.timeZoneId, instant, day.date),
          translate('almanac.sunAt', { angle }),
        );
        return (
          <ListRow
            key={eventType}
            leading={<EventBadge eventType={eventType} />}
            title={
              <TermLink term={eventType}>
                <AppText variant="caption" color="textMuted">
                  {details}
                </AppText>
              </TermLink>
            }
            time={formatTime(instant, clockFormat)}
          />
        );
      })}
    </ListCard>
  );
}
