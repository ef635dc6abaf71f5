import { startTransition, useEffect, useState } from 'react';
import { FIRST_ROWS } from './List';

/**
 * The rows for a search box's text. Those in view change first, and those
 * below once that is painted. Give the `List` that shows them `reuseRows`.
 */
export function useFoundRows<T>(
  text: string,
  find: (text: string) => readonly T[],
): readonly T[] {
  const [textBelow, setTextBelow] = useState(text);
  useEffect(() => startTransition(() => setTextBelow(text)), [text]);
  const found = find(text);
  if (textBelow === text || found.length <= FIRST_ROWS) return found;
  return [...found.slice(0, FIRST_ROWS), ...find(textBelow).slice(FIRST_ROWS)];
}
