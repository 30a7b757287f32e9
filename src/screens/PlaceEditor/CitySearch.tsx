import { memo, type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column, IconBadge, LinkRow, ListCard, MessageCard, Note, SearchField } from '@/components';
import { type City, loadCityTable, searchCities } from '@/domain/places';
import { useAppState } from '@/hooks';
import { translate } from '@/locales';

interface CitySearchProps {
  onSelect: (city: City) => void;
}

const CityResults = memo(function CityResults({
  query,
  onSelect,
}: CitySearchProps & { query: string }): ReactElement {
  const cities = searchCities(loadCityTable(), query);
  if (cities.length === 0) {
    return (
      <MessageCard
        icon="search"
        title={translate('placeEditor.noResults.title')}
        message={translate('placeEditor.noResults.message')}
      />
    );
  }

  return (
    <ListCard>
      {cities.map((city, index) => (
        <LinkRow
          key={index}
          leading={<IconBadge icon="business" />}
          title={city.name}
          subtitle={[city.region, city.country].filter(Boolean).join(', ')}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
});

export const CitySearch = memo(function CitySearch({ onSelect }: CitySearchProps): ReactElement {
  const isSearchEnabled = useAppState((state) => state.isOnline);
  const [query, setQuery] = useState('');
  const resultQuery = useDeferredValue(query.trim());

  const selectCity = useCallback(
    (city: City) => {
      Keyboard.dismiss();
      setQuery('');
      onSelect(city);
    },
    [onSelect],
  );

  return (
    <Column gap="md">
      <SearchField
        label={translate('placeEditor.search')}
        editable={isSearchEnabled}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearchEnabled && (
        <Note icon="cloud-offline-outline" text={translate('placeEditor.offline')} />
      )}
      {isSearchEnabled && resultQuery !== '' && (
        <CityResults query={resultQuery} onSelect={selectCity} />
      )}
    </Column>
  );
});
