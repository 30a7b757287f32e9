import { useState } from 'react';
import { type FieldValues, useFormContext, useFormState } from 'react-hook-form';

import { translate } from '@/locales';
import type { EditError } from '@/store';

import { playSuccessHaptic } from './haptics';

interface FormSave {
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** Shown above Save, where it is visible even when the field at fault is not. */
  error: string | undefined;
  submitForm: () => void;
}

export type SaveAction<Output> = (output: Output) => Promise<EditError | null>;

/** Submits the enclosing `FormProvider` to `save`. A change of its state renders only the caller. */
export function useFormSave<Output>(save: SaveAction<Output>): FormSave {
  const { handleSubmit } = useFormContext<FieldValues, unknown, Output>();
  const [outcome, setOutcome] = useState<EditError | 'saved' | null>(null);
  const { isDirty, isSubmitting, isSubmitted, errors } = useFormState();

  function getError(): string | undefined {
    if (isSubmitted && Object.keys(errors).length > 0) return translate('common.checkFields');
    return outcome && outcome !== 'saved' ? translate(`editErrors.${outcome}`) : undefined;
  }

  return {
    isDirty,
    isSaving: isSubmitting,
    isSaved: outcome === 'saved',
    error: getError(),
    submitForm: handleSubmit(async (output) => {
      const editError = await save(output);
      if (!editError) playSuccessHaptic();
      setOutcome(editError ?? 'saved');
    }),
  };
}
