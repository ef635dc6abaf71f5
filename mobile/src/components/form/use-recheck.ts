import { useEffect } from 'react';
import {
  useWatch,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { shownFields } from './shown-fields';

/** One field's mistake may be put right in another, so any change checks it again. */
export function useRecheck<Values extends FieldValues>(
  { control, getFieldState, trigger }: UseFormReturn<Values>,
  hasErrors: boolean,
): void {
  const values = useWatch({ control, disabled: !hasErrors });
  useEffect(() => {
    // What the server refused stays marked until that field itself changes.
    const failing = (shownFields(control) as FieldPath<Values>[]).filter(
      (name) => getFieldState(name).error?.type === 'validate',
    );
    if (failing.length > 0) void trigger(failing);
  }, [values, control, getFieldState, trigger]);
}
