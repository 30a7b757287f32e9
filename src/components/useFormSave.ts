import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { translate } from '@/locales';
import type { EditError } from '@/store';

import { playSuccessHaptic } from './haptics';

export interface FormSave {
  /** Leaving asks for confirmation. */
  isDirty: boolean;
  isSaving: boolean;
  /** Closes the screen. */
  isFinished: boolean;
  /** Shown above Save, where it is visible even when the field at fault is not. */
  error: string | undefined;
  onSave: () => void;
}

/** Connects `form` and a store action to the props of `FormScreen`. */
export function useFormSave<Values extends FieldValues, Output>(
  { formState, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<EditError | null>,
): FormSave {
  const [outcome, setOutcome] = useState<EditError | 'saved' | null>(null);
  const { isDirty, isSubmitting, isSubmitted, errors } = formState;

  function getError(): string | undefined {
    if (isSubmitted && Object.keys(errors).length > 0) return translate('common.checkFields');
    return outcome && outcome !== 'saved' ? translate(`editErrors.${outcome}`) : undefined;
  }

  return {
    isDirty,
    isSaving: isSubmitting,
    isFinished: outcome === 'saved',
    error: getError(),
    onSave: handleSubmit(async (output) => {
      const editError = await save(output);
      if (!editError) playSuccessHaptic();
      setOutcome(editError ?? 'saved');
    }),
  };
}
