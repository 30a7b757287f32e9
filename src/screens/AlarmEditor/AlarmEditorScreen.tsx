import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button, DeleteAlarmSheet, FormScreen, ListCard } from '@/components';
import { useActions, useGetState } from '@/hooks';
import { translate } from '@/locales';
import type { RootScreenProps } from '@/navigation/routes';

import {
  type AlarmFormValues,
  createAlarmFormSchema,
  createInitialValues,
  toAlarmDraft,
} from './alarmForm';
import { AlarmPreview } from './AlarmPreview';
import { EventField } from './EventField';
import { OffsetField } from './OffsetField';
import { BatteryWarning, PlaceField } from './PlaceField';
import { RepeatField } from './RepeatField';
import { SoundAndLabelFields } from './SoundAndLabelFields';

export function AlarmEditorScreen({
  route: { params },
}: RootScreenProps<'AlarmEditor'>): ReactElement {
  const { saveAlarm, deleteAlarm } = useActions();
  const getState = useGetState();
  const [defaultValues] = useState(() => createInitialValues(getState(), params));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createAlarmFormSchema(getState)),
    mode: 'onChange',
  });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  function handleDelete(): void {
    setIsDeleted(true);
    void deleteAlarm(defaultValues.id);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        isDeleted={isDeleted}
        onSave={(values: AlarmFormValues) => saveAlarm(toAlarmDraft(values))}
        title={translate(params.alarmId ? 'alarmEditor.editTitle' : 'alarmEditor.newTitle')}
        saveLabel={translate('alarmEditor.save')}
      >
        <AlarmPreview />
        <ListCard>
          <EventField />
          <PlaceField />
        </ListCard>
        <BatteryWarning />
        <OffsetField />
        <RepeatField />
        <SoundAndLabelFields />
        {params.alarmId !== undefined && (
          <Button
            variant="danger"
            label={translate('common.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormScreen>
      {isConfirmingDelete && (
        <DeleteAlarmSheet
          alarm={toAlarmDraft(defaultValues)}
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormProvider>
  );
}
