import { useDeferredValue } from 'react';
import { FIRST_ROWS } from './List';

/**
 * The rows for what is typed in a search box. Those in view change with the
 * keystroke, and those below follow once it is painted. Give the `List` that
 * shows them `reuseRows`.
 */
export function useFoundRows<T>(
  text: string,
  find: (text: string) => readonly T[],
): readonly T[] {
  const earlierText = useDeferredValue(text);
  const found = find(text);
  if (earlierText === text || found.length <= FIRST_ROWS) return found;
  return [
    ...found.slice(0, FIRST_ROWS),
    ...find(earlierText).slice(FIRST_ROWS),
  ];
}
