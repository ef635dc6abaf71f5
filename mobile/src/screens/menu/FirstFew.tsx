import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';

interface Props<T> {
  items: readonly T[];
  children: (item: T, index: number) => ReactElement;
}

const FIRST = 8;
const MORE = 40;

/** A list inside a screen that scrolls already: a few rows, then more on request. */
export function FirstFew<T>({ items, children }: Props<T>): ReactElement {
  const [shown, setShown] = useState(FIRST);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          variant="text"
          label={`Show more (${left})`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
