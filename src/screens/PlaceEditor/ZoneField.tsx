import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { IconBadge, LinkRow } from '@/components';
import { computeDaySolar } from '@/domain/solar';
import { getLocalDate } from '@/domain/time';
import { useAppState, useNow } from '@/hooks';
import { formatSunTimes, formatZone, translate } from '@/locales';

import { parsePosition } from './coordinateInput';
import { getFormZoneId, type PlaceFormValues } from './placeForm';
import { ZoneSheet } from './ZoneSheet';

/** The zone, with today's sunrise and sunset as a check on the whole form. */
export function ZoneField({ onChoose }: { onChoose: (timeZoneId: string) => void }): ReactElement {
  const now = useNow();
  const use24h = useAppState((state) => state.settings.use24h);
  const position = useWatch({ compute: parsePosition });
  const timeZoneId = useWatch({ compute: getFormZoneId });
  const { errors } = useFormState<PlaceFormValues>({ name: 'chosenZoneId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatPreview(): string {
    if (!position || !timeZoneId)
      return translate(position ? 'placeEditor.zoneUnknown' : 'placeEditor.zonePending');
    const day = computeDaySolar({ ...position, timeZoneId }, getLocalDate(timeZoneId, now));
    return formatSunTimes(day, { timeZoneId, use24h });
  }

  return (
    <>
      <LinkRow
        leading={<IconBadge icon="time" />}
        title={timeZoneId ? formatZone(timeZoneId, now) : translate('placeEditor.zone')}
        subtitle={formatPreview()}
        error={errors.chosenZoneId?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ZoneSheet
          position={position}
          selectedZoneId={timeZoneId}
          onChoose={onChoose}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
