import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  createPlaceOption,
  IconBadge,
  LinkRow,
  PlaceOptionList,
  Sheet,
} from '@/components';
import { useActions, useAppState } from '@/hooks';
import { translate } from '@/locales';
import { selectDefaultPlace } from '@/store';
import { SPACING } from '@/theme';

export function DefaultPlaceRow(): ReactElement {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const places = useAppState((state) => state.places);
  const defaultPlace = useAppState(selectDefaultPlace);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPlace(defaultPlaceId: string | null): void {
    setIsSheetOpen(false);
    void updateSettings({ defaultPlaceId });
  }

  return (
    <>
      <LinkRow
        leading={<IconBadge icon="location" />}
        title={translate('places.defaultPlace')}
        value={defaultPlace?.name ?? translate('settings.noDefaultPlace')}
        onPress={() => (defaultPlace ? setIsSheetOpen(true) : navigation.navigate('PlaceEditor'))}
      />
      {isSheetOpen && (
        <Sheet title={translate('places.defaultPlace')} onClose={() => setIsSheetOpen(false)}>
          <AppText color="textMuted" style={styles.hint}>
            {translate('settings.defaultPlaceHint')}
          </AppText>
          <PlaceOptionList
            options={places.map(createPlaceOption)}
            selectedPlaceId={defaultPlace?.id}
            onSelect={selectPlace}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
