import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet, SheetBody } from '@/components';
import type { Place } from '@/domain/places';
import { useActions } from '@/hooks';
import { translate } from '@/locales';

import { placeNameSchema } from '../PlaceEditor/placeForm';

/** Android opens no keyboard until the sheet's window has the focus. */
const FOCUS_DELAY_MS = 100;

const renameSchema = z.object({ name: placeNameSchema });

export function RenameSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose: () => void;
}): ReactElement {
  const { renamePlace } = useActions();
  const form = useForm({
    defaultValues: { name: place.name },
    resolver: zodResolver(renameSchema),
  });

  const saveName = form.handleSubmit(({ name }) => {
    onClose();
    void renamePlace(place.id, name);
  });

  return (
    <Sheet
      title={translate('places.renameSheet.title')}
      onClose={onClose}
      onShow={() => setTimeout(() => form.setFocus('name'), FOCUS_DELAY_MS)}
    >
      <SheetBody>
        <FormProvider {...form}>
          <FormTextField
            name="name"
            label={translate('placeEditor.name')}
            autoCapitalize="words"
            onSubmitEditing={() => saveName()}
          />
        </FormProvider>
        <Button label={translate('places.renameSheet.save')} onPress={saveName} />
      </SheetBody>
    </Sheet>
  );
}
