import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconBadge, ListRow, LocationButton } from '@/components';
import type { Place } from '@/domain/places';
import { useAppState, useLocationStatus, useNearestCityName } from '@/hooks';
import { formatAge, joinDetails, translate } from '@/locales';
import { selectCurrentPlace } from '@/store';
import { SPACING } from '@/theme';

import { PlaceCard } from './PlaceCard';

interface CurrentLocationCardProps {
  onOpen: (place: Place) => void;
}

function FixCard({ place, onOpen }: CurrentLocationCardProps & { place: Place }): ReactElement {
  const city = useNearestCityName(place);
  const age = useAppState(({ fix, now }) => fix && formatAge(fix.fixedAt, now));
  const details = joinDetails(
    city && translate('common.near', { city }),
    age && translate('places.updated', { age }),
  );
  return <PlaceCard place={place} details={details} onPress={() => onOpen(place)} />;
}

function NoFixCard(): ReactElement {
  const { status } = useLocationStatus();

  return (
    <Card style={styles.noFixCard}>
      <ListRow
        leading={<IconBadge icon="navigate" />}
        title={translate('common.currentLocation')}
        subtitle={translate(`location.${status}.title`)}
      />
      <LocationButton variant="secondary" />
    </Card>
  );
}

export function CurrentLocationCard({ onOpen }: CurrentLocationCardProps): ReactElement {
  const place = useAppState(selectCurrentPlace);
  return place ? <FixCard place={place} onOpen={onOpen} /> : <NoFixCard />;
}

const styles = StyleSheet.create({ noFixCard: { paddingTop: SPACING.sm, gap: SPACING.xs } });
