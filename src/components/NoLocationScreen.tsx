import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useContentStyle, useLocationStatus } from '@/hooks';
import { translate } from '@/locales';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LocationButton } from './LocationButton';
import { Screen } from './Screen';
import { StorageBanner } from './StorageBanner';

/** Replaces a tab while there is neither a fix nor a saved place. */
export function NoLocationScreen(): ReactElement {
  const navigation = useNavigation();
  const { status } = useLocationStatus();

  return (
    <Screen>
      <ScrollView contentContainerStyle={useContentStyle('tab')}>
        <StorageBanner />
        <EmptyState
          subject="sun"
          title={translate(`location.${status}.title`)}
          message={translate(`location.${status}.message`)}
        >
          <LocationButton variant="primary" />
          <Button
            variant="secondary"
            label={translate('location.chooseOnMap')}
            onPress={() => navigation.navigate('PlaceEditor')}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
