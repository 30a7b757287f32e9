import type { ReactElement } from 'react';

import { translate } from '@/locales';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, SheetBody } from './Sheet';
import { Column } from './Stack';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <AppText color="textMuted">{message}</AppText>
        <Column gap="xs">
          <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="plain" label={cancelLabel} onPress={onClose} />
        </Column>
      </SheetBody>
    </Sheet>
  );
}
