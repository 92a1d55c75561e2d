import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { toApiError } from '../../api/errors';
import { useRuntime } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { draftRemoved, draftSaved } from '../../stores/drafts';
import { createResolver } from './validation';

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** May reject: the form then shows the reason and keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Keeps the values on the phone until they are submitted, across leaving and a kill. */
  draftKey?: string;
  /** A stable function. Values for which it is false leave no draft. */
  shouldKeepDraft?: (values: NoInfer<Input>) => boolean;
}

export interface FormStatus {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  submitCount: number;
  /** Whether leaving would lose something. */
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
}

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  FormStatus & { discardDraft: () => void; hasRestoredDraft: boolean };

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  draftKey,
  shouldKeepDraft,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const { session, store } = useRuntime();
  const accountId = session.accountId ?? '';
  const [draft, setDraft] = useState(() =>
    draftKey ? (store.getState().drafts[accountId]?.[draftKey] as Partial<Input>) : undefined,
  );
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues: { ...defaultValues, ...draft },
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        if (!name) return;
        // A copy, because the store freezes its state and the form mutates its own.
        const copy: unknown = JSON.parse(JSON.stringify(values));
        if (shouldKeepDraft?.(values) === false)
          store.dispatch(draftRemoved({ accountId, draftKey }));
        else store.dispatch(draftSaved({ accountId, draftKey, values: copy }));
      },
    });
  }, [accountId, draftKey, shouldKeepDraft, store, subscribe]);

  const removeDraft = () => draftKey && store.dispatch(draftRemoved({ accountId, draftKey }));

  const validateAndSend = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      removeDraft();
    } catch (cause) {
      for (const name of Object.keys(toApiError(cause).fields ?? {})) {
        form.setError(name as Path<Input>, { message: i18n.t('common.form.invalid') });
      }
      form.setError('root', { message: getErrorMessage(cause) });
    }
  });

  // The keyboard's action key stays active while the submit button is busy.
  const pendingSubmission = useRef<Promise<void>>(undefined);
  const submit = () =>
    (pendingSubmission.current ??= validateAndSend().finally(() => {
      pendingSubmission.current = undefined;
    }));

  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;
  return {
    ...form,
    submit,
    isSubmitting,
    submitCount,
    hasUnsavedChanges: isDirty && !draftKey && !isSubmitting && !isSubmitSuccessful,
    errorMessage: errors.root?.message ?? (hasErrors ? i18n.t('common.form.hasErrors') : undefined),
    hasRestoredDraft: draft !== undefined,
    discardDraft: () => {
      form.reset(defaultValues);
      setDraft(undefined);
      removeDraft();
    },
  };
}
