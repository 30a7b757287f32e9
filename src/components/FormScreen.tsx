import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/locales';
import { SPACING } from '@/theme';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Deferred } from './Deferred';
import { FormScrollView } from './FormScrollView';
import { ErrorNote } from './Note';
import { Screen, StackHeader } from './Screen';
import { Column } from './Stack';
import { StorageBanner } from './StorageBanner';
import { type SaveAction, useFormSave } from './useFormSave';

interface FormScreenProps<Output> extends PropsWithChildren {
  title: string;
  saveLabel: string;
  /** Receives the validated output of the enclosing `FormProvider`. */
  onSave: SaveAction<Output>;
  /** Closes the screen without asking about changes. */
  isDeleted?: boolean;
}

/** A modal form whose Save button stays above the keyboard. Leaving with changes asks first. */
export function FormScreen<Output>({
  title,
  saveLabel,
  onSave,
  isDeleted = false,
  children,
}: FormScreenProps<Output>): ReactElement {
  const { isDirty, isSaving, isSaved, error, submitForm } = useFormSave(onSave);
  const isFinished = isSaved || isDeleted;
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
          <Deferred>{children}</Deferred>
        </FormScrollView>
        <Column gap="sm" style={[styles.footer, { marginBottom: bottomInset }]}>
          <ErrorNote message={error} />
          <Button
            label={isSaving ? translate('common.saving') : saveLabel}
            isBusy={isSaving || isFinished}
            onPress={submitForm}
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
