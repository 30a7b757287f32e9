import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/locales';
import { SPACING } from '@/theme';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { FormScrollView } from './FormScrollView';
import { ErrorNote } from './Note';
import { Screen, StackHeader } from './Screen';
import { Column } from './Stack';
import { StorageBanner } from './StorageBanner';
import type { FormSave } from './useFormSave';

interface FormScreenProps extends PropsWithChildren, FormSave {
  title: string;
  saveLabel: string;
}

/** A modal form whose Save button stays above the keyboard. */
export function FormScreen({
  title,
  saveLabel,
  isDirty,
  isSaving,
  isFinished,
  error,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaving && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <Screen>
        <StackHeader title={title} exit="cancel" />
        <FormScrollView>
          <StorageBanner />
          {children}
        </FormScrollView>
        <Column gap="sm" style={[styles.footer, { marginBottom: bottomInset }]}>
          <ErrorNote message={error} />
          <Button
            label={isSaving ? translate('common.saving') : saveLabel}
            isBusy={isSaving || isFinished}
            onPress={onSave}
          />
        </Column>
      </Screen>
      {blockedAction && (
        <ConfirmSheet
          title={translate('discard.title')}
          message={translate('discard.message')}
          confirmLabel={translate('discard.confirm')}
          cancelLabel={translate('discard.cancel')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
