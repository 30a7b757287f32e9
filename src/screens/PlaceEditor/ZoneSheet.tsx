import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Note, OptionRow, SearchField, Sheet, SheetBody } from '@/components';
import { type Coordinates, findNearbyTimeZones, searchTimeZones } from '@/domain/places';
import { useAppState, useNow } from '@/hooks';
import { formatUtcOffset, formatZoneName, translate } from '@/locales';

const SUGGESTION_RADIUS_KM = 400;
const MAX_NEARBY_ZONE_COUNT = 5;

interface ZoneSheetProps {
  position: Coordinates | null;
  selectedZoneId: string | null;
  onChoose: (timeZoneId: string) => void;
  onClose: () => void;
}

export function ZoneSheet({
  position,
  selectedZoneId,
  onChoose,
  onClose,
}: ZoneSheetProps): ReactElement {
  const now = useNow();
  const deviceZoneId = useAppState((state) => state.deviceZoneId);
  const [query, setQuery] = useState('');
  const resultQuery = useDeferredValue(query.trim());

  const zoneIds = useMemo(() => {
    if (resultQuery !== '') return searchTimeZones(resultQuery);
    const nearbyZoneIds = position ? findNearbyTimeZones(position, SUGGESTION_RADIUS_KM) : [];
    return [
      ...new Set([
        selectedZoneId ?? deviceZoneId,
        ...nearbyZoneIds.slice(0, MAX_NEARBY_ZONE_COUNT),
        deviceZoneId,
      ]),
    ];
  }, [resultQuery, position, selectedZoneId, deviceZoneId]);

  return (
    <Sheet title={translate('placeEditor.zone')} onClose={onClose}>
      <SheetBody>
        <SearchField
          label={translate('placeEditor.zoneSearch')}
          value={query}
          onChangeText={setQuery}
        />
        <Column style={styles.results}>
          {resultQuery === '' && (
            <AppText variant="captionStrong" color="textMuted">
              {translate('placeEditor.zoneSuggestions')}
            </AppText>
          )}
          {zoneIds.length === 0 && <Note icon="search" text={translate('placeEditor.noZones')} />}
          {zoneIds.map((zoneId) => (
            <OptionRow
              key={zoneId}
              title={formatZoneName(zoneId)}
              time={formatUtcOffset(zoneId, now)}
              isSelected={zoneId === selectedZoneId}
              onPress={() => {
                onClose();
                onChoose(zoneId);
              }}
            />
          ))}
        </Column>
      </SheetBody>
    </Sheet>
  );
}

// The minimum height keeps the search field from jumping as the results change.
const styles = StyleSheet.create({ results: { minHeight: 300 } });
