import { useController, type UseControllerReturn, useWatch } from 'react-hook-form';

import type { AlarmLocation } from '@/domain/alarms';
import type { LocalDate } from '@/domain/time';
import { useAppState, useClockFormat, useToday } from '@/hooks';
import type { ClockFormat } from '@/locales';
import { selectAlarmLocation } from '@/store';

import type { AlarmFormValues } from './alarmForm';

export function useAlarmField<Name extends keyof AlarmFormValues>(
  name: Name,
): UseControllerReturn<AlarmFormValues, Name> {
  return useController<AlarmFormValues, Name>({ name });
}

interface FormLocation {
  location: AlarmLocation | null;
  /** `today` and `clockFormat` use the device's zone while `location` is null. */
  today: LocalDate;
  clockFormat: ClockFormat;
}

export function useFormLocation(): FormLocation {
  const placeId = useWatch<AlarmFormValues, 'placeId'>({ name: 'placeId' });
  const location = useAppState((state) => selectAlarmLocation(state, placeId));
  const timeZoneId = useAppState((state) => location?.timeZoneId ?? state.deviceZoneId);
  return { location, today: useToday(timeZoneId), clockFormat: useClockFormat(timeZoneId) };
}
