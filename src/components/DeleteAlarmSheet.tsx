import type { ReactElement } from 'react';

import type { AlarmDraft } from '@/domain/alarms';
import { formatAlarmTitle, translate } from '@/locales';

import { ConfirmSheet } from './ConfirmSheet';

interface DeleteAlarmSheetProps {
  alarm: AlarmDraft;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAlarmSheet({ alarm, ...sheetProps }: DeleteAlarmSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={translate('alarms.delete.title')}
      message={translate('alarms.delete.message', { title: formatAlarmTitle(alarm) })}
      confirmLabel={translate('alarms.delete.confirm')}
      {...sheetProps}
    />
  );
}
