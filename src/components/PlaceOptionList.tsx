import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { formatCoordinates, type Place } from '@/domain/places';
import { translate } from '@/locales';
import { SPACING } from '@/theme';

import { Divider } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { OptionRow } from './ListRow';

export interface PlaceOption {
  placeId: string | null;
  icon: IconName;
  title: string;
  subtitle: string;
}

export function createPlaceOption(place: Place): PlaceOption {
  return place.isCurrent
    ? {
        placeId: place.id,
        icon: 'locate',
        title: place.name,
        subtitle: translate('placeOptions.currentHint'),
      }
    : {
        placeId: place.id,
        icon: 'location',
        title: place.name,
        subtitle: formatCoordinates(place),
      };
}

export function createFollowOption(): PlaceOption {
  return {
    placeId: null,
    icon: 'navigate',
    title: translate('placeOptions.follow'),
    subtitle: translate('placeOptions.followHint'),
  };
}

interface PlaceOptionListProps {
  options: PlaceOption[];
  selectedPlaceId?: string | null;
  onSelect: (placeId: string | null) => void;
  footer?: ReactElement;
}

/** The content of a sheet that picks a place. */
export function PlaceOptionList({
  options,
  selectedPlaceId,
  onSelect,
  footer,
}: PlaceOptionListProps): ReactElement {
  return (
    <FlatList
      data={options}
      keyExtractor={({ placeId }) => String(placeId)}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      renderItem={({ item: { placeId, icon, title, subtitle } }) => (
        <OptionRow
          leading={<IconBadge icon={icon} />}
          title={title}
          subtitle={subtitle}
          isSelected={placeId === selectedPlaceId}
          onPress={() => onSelect(placeId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { marginTop: SPACING.sm },
});
