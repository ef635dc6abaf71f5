import { useState } from 'react';

export interface Reading<T> {
  value: T | null;
  /** Why the text cannot be read. */
  problem?: string;
}

interface TypedValue {
  text: string;
  problem: string | undefined;
  onChangeText: (text: string) => void;
}

/** Keeps half-typed text, such as `4,`, until the value changes from outside. */
export function useTypedValue<T>(
  value: T | null,
  spell: (value: T) => string,
  read: (text: string) => Reading<T>,
  onChange: (value: T | null, problem?: string) => void,
): TypedValue {
  const [typed, setTyped] = useState<(Reading<T> & { text: string }) | null>(
    null,
  );
  const current = typed?.value === value ? typed : null;
  return {
    text: current?.text ?? (value === null ? '' : spell(value)),
    problem: current?.problem,
    onChangeText: (text) => {
      const reading = read(text);
      setTyped({ ...reading, text });
      onChange(reading.value, reading.problem);
    },
  };
}
