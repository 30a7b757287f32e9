import type { ReactElement } from 'react';

import { AppText, Card, Column, SplitRow, TermLink, TimeText } from '@/components';
import { getDayLengthChangeSec, getDayLengthMin } from '@/domain/solar';
import { type SelectionProps, useHasLargeText } from '@/hooks';
import { formatDuration, formatDurationChange, translate } from '@/locales';

import { YearChart } from './YearChart';

export function DayLengthCard({ selection }: SelectionProps): ReactElement {
  const { place, day } = selection;
  const align = useHasLargeText() ? undefined : 'right';
  const changeSec = getDayLengthChangeSec(place, day);

  return (
    <Card>
      <SplitRow>
        <TermLink term="dayLength" variant="caption" color="textMuted">
          <TimeText>{formatDuration(getDayLengthMin(day))}</TimeText>
        </TermLink>
        {day.polar !== 'none' && changeSec === 0 ? (
          <TermLink term={day.polar} variant="subheadStrong" color="accent" />
        ) : (
          <Column accessible>
            <AppText variant="subheadStrong" color="accent" align={align}>
              {changeSec === 0 ? translate('almanac.unchanged') : formatDurationChange(changeSec)}
            </AppText>
            <AppText variant="caption" color="textMuted" align={align}>
              {translate('almanac.sinceDayBefore')}
            </AppText>
          </Column>
        )}
      </SplitRow>
      <YearChart selection={selection} />
    </Card>
  );
}
