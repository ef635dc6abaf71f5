import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, messageOf } from '../../api/errors';
import { refreshQueries } from '../../api/query-client';
import { shownFields } from './shown-fields';
import { useRecheck } from './use-recheck';

interface Options<Values extends FieldValues, Result> {
  /** Every field needs one: null or `''`, never undefined. */
  defaultValues: Values;
  /** `changes` holds only the top-level fields that differ from the defaults. */
  save: (values: Values, changes: Partial<Values>) => Promise<Result>;
  onSaved?: (result: Result, values: Values) => void;
  /** Return true when the error has been dealt with, such as a conflict. */
  onError?: (error: unknown, values: Values) => boolean | Promise<boolean>;
  /** The save goes through the queue, so it works offline. */
  worksOffline?: boolean;
}

/** What a form's frame needs, whatever its values are. */
export interface SaveState {
  submit: () => Promise<void>;
  saving: boolean;
  /** Why the last save failed. */
  failure: string | null;
  dirty: boolean;
  worksOffline: boolean;
  /** Stops the question before leaving, as after deleting the record. */
  allowLeaving: () => void;
  mayLeave: () => boolean;
}

export type SaveForm<Values extends FieldValues> = UseFormReturn<Values> &
  SaveState;

/** Throw it from `save` to stop quietly, as when a question is answered no. */
export class SaveCancelled extends Error {}

const CHECK_FIELDS = 'Check the marked fields.';

export function changesFrom<Values extends FieldValues>(
  before: FieldValues | undefined,
  after: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before?.[name]),
    ),
  ) as Partial<Values>;
}

export function useSaveForm<Values extends FieldValues, Result = unknown>({
  defaultValues,
  save,
  onSaved,
  onError,
  worksOffline = false,
}: Options<Values, Result>): SaveForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const {
    isDirty,
    isSubmitting,
    errors,
    defaultValues: saved,
  } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;
  useRecheck(form, hasErrors);
  const [failure, setFailure] = useState<string | null>(null);
  const busy = useRef(false);
  /** The values at the moment when leaving became safe. */
  const settled = useRef<string | null>(null);
  const snapshot = (): string => JSON.stringify(form.getValues());
  const allowLeaving = (): void => {
    settled.current = snapshot();
  };

  /** Puts each message beside its field; the rest go under the form. */
  function explain(error: unknown): string {
    const fields = Object.entries(
      error instanceof ApiError ? error.fields : {},
    );
    const unplaced = fields.filter(([path, message]) => {
      if (!shownFields(form.control).includes(path)) return true;
      form.setError(
        path as FieldPath<Values>,
        { message },
        { shouldFocus: true },
      );
      return false;
    });
    if (fields.length === 0) return messageOf(error);
    return unplaced.map(([, message]) => message).join('\n') || CHECK_FIELDS;
  }

  async function send(values: Values): Promise<void> {
    let result: Result;
    try {
      result = await save(values, changesFrom(saved, values));
    } catch (error) {
      if (
        !(error instanceof SaveCancelled) &&
        !(await onError?.(error, values))
      )
        setFailure(explain(error));
      return;
    }
    form.reset(values, { keepValues: true });
    allowLeaving();
    void refreshQueries();
    onSaved?.(result, values);
  }

  async function submit(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setFailure(null);
    await form
      .handleSubmit(send, () => setFailure(CHECK_FIELDS))()
      .finally(() => (busy.current = false));
  }

  const corrected = failure === CHECK_FIELDS && !hasErrors;
  return {
    ...form,
    submit,
    saving: isSubmitting,
    failure: corrected ? null : failure,
    dirty: isDirty,
    worksOffline,
    allowLeaving,
    mayLeave: () => settled.current === snapshot(),
  };
}
