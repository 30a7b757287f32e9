import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  Column,
  Deferred,
  IconButton,
  MessageCard,
  Note,
  Screen,
  SectionTitle,
  StorageBanner,
  TabHeader,
} from '@/components';
import type { Place } from '@/domain/places';
import { useActions, useAppState, useContentStyle } from '@/hooks';
import { translate } from '@/locales';
import type { TabScreenProps } from '@/navigation/routes';
import { isStorageLoaded } from '@/store';
import { SPACING } from '@/theme';

import { CurrentLocationCard } from './CurrentLocationCard';
import { DeletePlaceSheet } from './DeletePlaceSheet';
import { RenameSheet } from './RenameSheet';
import { SavedPlaceRow } from './SavedPlaceRow';

export function PlacesScreen({ route }: TabScreenProps<'Places'>): ReactElement {
  const navigation = useNavigation();
  const { setActivePlace } = useActions();
  const places = useAppState((state) => state.places);
  const isLoaded = useAppState(isStorageLoaded);
  const [placeToRename, setPlaceToRename] = useState<Place | null>(null);
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null);
  const returnTab = route.params?.returnTab ?? 'Today';

  const openEditor = (): void => navigation.navigate('PlaceEditor');
  const openPlace = useCallback(
    (place: Place) => {
      void setActivePlace(place.id);
      navigation.navigate('Tabs', { screen: returnTab });
    },
    [setActivePlace, navigation, returnTab],
  );

  return (
    <Screen>
      <TabHeader
        title={translate('tabs.Places')}
        action={
          <IconButton
            icon="add"
            tone="primary"
            label={translate('places.add')}
            onPress={openEditor}
          />
        }
      />
      <Deferred>
        <FlatList
          data={places}
          initialNumToRender={4}
          maxToRenderPerBatch={2}
          windowSize={5}
          contentContainerStyle={useContentStyle('tab')}
          renderItem={({ item }) => (
            <SavedPlaceRow
              place={item}
              onOpen={openPlace}
              onRename={setPlaceToRename}
              onDelete={setPlaceToDelete}
            />
          )}
          ListHeaderComponent={
            <Column gap="md">
              <StorageBanner />
              <CurrentLocationCard onOpen={openPlace} />
              {isLoaded && <SectionTitle>{translate('places.saved')}</SectionTitle>}
            </Column>
          }
          ListEmptyComponent={
            isLoaded ? (
              <MessageCard
                icon="earth"
                title={translate('places.empty.title')}
                message={translate('places.empty.message')}
              >
                <Button label={translate('location.chooseOnMap')} onPress={openEditor} />
              </MessageCard>
            ) : null
          }
          ListFooterComponent={
            places.length > 0 ? (
              <Note icon="hand-left-outline" text={translate('places.swipeHint')} />
            ) : null
          }
          ListFooterComponentStyle={styles.hint}
        />
      </Deferred>
      {placeToRename && (
        <RenameSheet place={placeToRename} onClose={() => setPlaceToRename(null)} />
      )}
      {placeToDelete && (
        <DeletePlaceSheet place={placeToDelete} onClose={() => setPlaceToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.sm } });
