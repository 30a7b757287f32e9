import type { ReactElement } from 'react';

import { Column, Note, Touchable } from '@/components';
import { addMinutes } from '@/domain/time';
import {
  type SelectionProps,
  useAppState,
  useIsRemoteZone,
  useLocationStatus,
  useNow,
} from '@/hooks';
import { formatAge, formatClock, formatZone, joinDetails, translate } from '@/locales';
import { type AppState, selectCurrentPlace, selectPlace } from '@/store';
import { createStyleHook, RADII, SPACING } from '@/theme';

const STALE_FIX_AGE_MIN = 30;

/** True when the current location is selected, but Today shows an old fix or the default place. */
function selectNeedsLocationNotice(state: AppState): boolean {
  const { fix, fixStatus, locationPermissions, settings, now } = state;
  if (selectPlace(state, settings.lastSelectedPlaceId)) return false;
  if (!fix || !selectCurrentPlace(state)) return true;

  const isLatestFix = fixStatus === 'idle' && locationPermissions.foreground === 'granted';
  return !isLatestFix && addMinutes(fix.fixedAt, STALE_FIX_AGE_MIN) < now;
}

function LocationNotice({ selection: { place } }: SelectionProps): ReactElement {
  const styles = useStyles();
  const { status, requestLocation } = useLocationStatus();
  const age = useAppState(({ fix, now }) => fix && place.isCurrent && formatAge(fix.fixedAt, now));
  const text = joinDetails(
    age && translate('location.fixAge', { age }),
    translate(`location.${status}.notice`),
  );

  return (
    <Touchable onPress={() => requestLocation()} style={styles.locationNotice}>
      <Note icon="navigate-outline" text={text} color="onSky" />
    </Touchable>
  );
}

function ZoneNotice({ selection: { day, clockFormat, isToday } }: SelectionProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const text = joinDetails(
    formatZone(clockFormat.timeZoneId, isToday ? now : day.events.solarNoon),
    isToday && translate('today.remoteClock', { time: formatClock(now, clockFormat) }),
  );

  return (
    <Column style={styles.zoneNotice}>
      <Note icon="globe-outline" text={text} color="onSky" />
    </Column>
  );
}

export function SkyNotices({ selection }: SelectionProps): ReactElement {
  const needsLocationNotice = useAppState(selectNeedsLocationNotice);
  const isRemoteZone = useIsRemoteZone(selection.place.timeZoneId, selection.day.events.solarNoon);

  return (
    <>
      {needsLocationNotice && <LocationNotice selection={selection} />}
      {isRemoteZone && <ZoneNotice selection={selection} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  locationNotice: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.skyShade,
  },
  zoneNotice: { alignItems: 'center' },
}));
