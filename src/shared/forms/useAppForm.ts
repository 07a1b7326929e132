import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useErrorText, useFieldErrorText } from '@/shared/i18n/useErrorText';
import { toApiError } from '@/store/apiError';

import { createErrorMap } from './schemas';

interface AppFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Sends the parsed values. Let it reject, as `mutation(...).unwrap()` does, and the form shows the error. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Maps the server's field paths to the form's, where they differ. */
  serverFieldNames?: Record<string, FieldPath<NoInfer<Input>>>;
  /** Receives the names of the invalid fields, for example to open the step that has the first of them. */
  onInvalid?: (fieldNames: string[]) => void;
}

/** What `FormScreen` and `FormSheet` need from a form. */
export interface FormStatus {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The translated reason why the last submission failed. */
  submitError: string | undefined;
}

export type AppForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> &
  FormStatus & {
    /** Validates the fields of one step. Resolves to true when all of them are valid. */
    validateStep: (names: readonly FieldPath<Input>[]) => Promise<boolean>;
  };

/** A react-hook-form form with translated validation, the server's field errors, and one submission at a time. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  serverFieldNames,
  onInvalid,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText();
  const getFieldErrorText = useFieldErrorText();
  const [requestError, setRequestError] = useState<string>();
  const isInFlight = useRef(false);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: createErrorMap(t) }),
  });
  const { isSubmitting, isDirty, errors, isSubmitted } = form.formState;

  // react-hook-form revalidates on change only after a submission; errors of an earlier step need it too.
  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const fieldName = name as FieldPath<Input> | undefined;
          if (!isSubmitted && fieldName && getFieldState(fieldName).invalid) void trigger(fieldName);
        },
      }),
    [subscribe, getFieldState, trigger, isSubmitted],
  );

  function showServerError(error: unknown) {
    const fieldErrors = toApiError(error)
      .fieldErrors.map(({ field, code }) => ({
        name: serverFieldNames?.[field] ?? (field as FieldPath<Input>),
        code,
      }))
      .filter(({ name }) => get(form.getValues(), name) !== undefined);
    if (fieldErrors.length === 0) {
      // The app-wide toast already says that there is no connection.
      setRequestError(toApiError(error).code === 'NETWORK_ERROR' ? t('form.notSent') : getErrorText(error));
      return;
    }
    fieldErrors.forEach(({ name, code }, index) =>
      form.setError(name, { type: 'server', message: getFieldErrorText(code) }, { shouldFocus: index === 0 }),
    );
    onInvalid?.(fieldErrors.map(({ name }) => name));
  }

  async function submit() {
    // isSubmitting changes only on the next render, too late for a second press in the same frame.
    if (isInFlight.current) return;
    isInFlight.current = true;
    setRequestError(undefined);
    try {
      await form.handleSubmit(
        async (values) => {
          await onSubmit(values);
          form.reset(form.getValues());
        },
        (fieldErrors) => onInvalid?.(Object.keys(fieldErrors)),
      )();
    } catch (error) {
      showServerError(error);
    } finally {
      isInFlight.current = false;
    }
  }

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const submitError = requestError ?? (hasFieldErrors ? t('form.checkFields') : undefined);
  const validateStep = (names: readonly FieldPath<Input>[]) => trigger(names, { shouldFocus: true });
  return { ...form, submit, validateStep, isSubmitting, isDirty, submitError };
}
