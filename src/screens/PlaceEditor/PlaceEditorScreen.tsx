import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createId } from 'uuid';

import { Card, FormScreen, FormTextField } from '@/components';
import { useActions, useGetState } from '@/hooks';
import { translate } from '@/locales';
import { selectActivePlace } from '@/store';
import { SPACING } from '@/theme';

import { CitySearch } from './CitySearch';
import { CoordinateFields } from './CoordinateFields';
import { MapField } from './MapField';
import { createInitialValues, type PlaceFormOutput, placeFormSchema } from './placeForm';
import { usePositionActions } from './usePositionActions';
import { ZoneField } from './ZoneField';

function PlaceFields(): ReactElement {
  const actions = usePositionActions();

  return (
    <>
      <CitySearch onSelect={actions.selectCity} />
      <MapField onPinChange={actions.setPosition} />
      <Card style={styles.fields}>
        <FormTextField
          name="name"
          label={translate('placeEditor.name')}
          autoCapitalize="words"
          selectTextOnFocus
        />
        <CoordinateFields actions={actions} />
        <ZoneField onChoose={actions.chooseZone} />
      </Card>
    </>
  );
}

export function PlaceEditorScreen(): ReactElement {
  const { addPlace } = useActions();
  const getState = useGetState();
  // A fixed id makes a double tap save one place.
  const [id] = useState(() => createId());
  const [defaultValues] = useState(() => createInitialValues(selectActivePlace(getState())));
  const form = useForm({ defaultValues, resolver: zodResolver(placeFormSchema), mode: 'onBlur' });

  return (
    <FormProvider {...form}>
      <FormScreen
        onSave={(place: PlaceFormOutput) => addPlace({ id, ...place })}
        title={translate('places.add')}
        saveLabel={translate('placeEditor.save')}
      >
        <PlaceFields />
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
