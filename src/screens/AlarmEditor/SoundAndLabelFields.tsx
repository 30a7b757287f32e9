import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card, FormTextField, Note, SegmentedControl } from '@/components';
import { ALARM_MODES } from '@/domain/alarms';
import { translate } from '@/locales';

import { useAlarmField } from './useAlarmField';

export function SoundAndLabelFields(): ReactElement {
  const { field } = useAlarmField('mode');
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  return (
    <Card>
      <SegmentedControl
        label={translate('alarmEditor.mode')}
        values={ALARM_MODES}
        selectedValue={field.value}
        getLabel={(mode) => translate(`alarmEditor.modes.${mode}`)}
        onChange={field.onChange}
      />
      {field.value === 'alarm' && (
        <Note icon="volume-medium-outline" text={translate(`alarmEditor.soundLimit.${platform}`)} />
      )}
      <FormTextField
        name="label"
        label={translate('alarmEditor.label')}
        placeholder={translate('alarmEditor.label')}
        isLabelHidden
      />
    </Card>
  );
}
