import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import { Chip, Deferred, NoLocationScreen, Screen, SelectionBar, TabHeader } from '@/components';
import { type Selection, type SelectionProps, useContentStyle, useSelection } from '@/hooks';
import { translate } from '@/locales';

import { DayLengthCard } from './DayLengthCard';
import { SeasonList } from './SeasonList';
import { SunPositionCard } from './SunPositionCard';
import { TransitList } from './TransitList';
import { TwilightList } from './TwilightList';

const AlmanacLists = memo(function AlmanacLists({ selection }: SelectionProps): ReactElement {
  return (
    <>
      <TransitList selection={selection} />
      <TwilightList selection={selection} />
      <SeasonList selection={selection} />
    </>
  );
});

const AlmanacContent = memo(function AlmanacContent({ selection }: SelectionProps): ReactElement {
  const navigation = useNavigation();
  // The lists start below the first screenful, so they render after the cards.
  const listSelection = useDeferredValue<Selection | null>(selection, null);

  return (
    <Screen>
      <TabHeader
        title={translate('tabs.Almanac')}
        action={
          <Chip
            icon="library-outline"
            label={translate('glossary.title')}
            onPress={() => navigation.navigate('Glossary', {})}
          />
        }
      />
      <Deferred>
        <ScrollView contentContainerStyle={useContentStyle('tab')}>
          <SelectionBar selection={selection} tone="muted" tab="Almanac" />
          <SunPositionCard selection={selection} />
          <DayLengthCard selection={selection} />
          {listSelection && <AlmanacLists selection={listSelection} />}
        </ScrollView>
      </Deferred>
    </Screen>
  );
});

export function AlmanacScreen(): ReactElement {
  const selection = useSelection();
  return selection ? <AlmanacContent selection={selection} /> : <NoLocationScreen />;
}
