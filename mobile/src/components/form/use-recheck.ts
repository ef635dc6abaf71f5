import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { shownFields } from './shown-fields';

/** One field's mistake may be put right in another, so any change checks it again. */
export function useRecheck<Values extends FieldValues>(
  { control, getFieldState, subscribe, trigger }: UseFormReturn<Values>,
  hasErrors: boolean,
): void {
  useEffect(() => {
    if (!hasErrors) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type !== 'change') return;
        // What the server refused stays marked until that field itself changes.
        const failing = (shownFields(control) as FieldPath<Values>[]).filter(
          (name) => getFieldState(name).error?.type === 'validate',
        );
        if (failing.length > 0) void trigger(failing);
      },
    });
  }, [hasErrors, control, getFieldState, subscribe, trigger]);
}
