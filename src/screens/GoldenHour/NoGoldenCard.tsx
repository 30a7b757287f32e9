import type { ReactElement } from 'react';

import { AppText, Button, Card, ElevationChart } from '@/components';
import { isSelectableDate, type LocalDate } from '@/domain/time';
import type { SelectionProps } from '@/hooks';
import {
  formatNoGoldenReason,
  formatUpcomingDate,
  findGoldenReturnDate,
  translate,
} from '@/locales';

interface NoGoldenCardProps extends SelectionProps {
  onSelect: (date: LocalDate) => void;
}

export function NoGoldenCard({ selection, onSelect }: NoGoldenCardProps): ReactElement {
  const { place, day } = selection;
  const returnDate = findGoldenReturnDate(place, day);

  return (
    <Card>
      <ElevationChart selection={selection} />
      <AppText color="textMuted">{formatNoGoldenReason(day)}</AppText>
      {isSelectableDate(returnDate) && (
        <Button
          variant="secondary"
          label={translate('golden.showDate', { date: formatUpcomingDate(returnDate, day.date) })}
          onPress={() => onSelect(returnDate)}
        />
      )}
    </Card>
  );
}
