import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import { serialKey } from '@coffee-cart/core/equipment';
import { createSearch } from '@coffee-cart/core/text';
import { useDeferredValue, useMemo, useState } from 'react';

interface MachineSearch {
  text: string;
  setText: (text: string) => void;
  found: readonly Equipment[];
}

/** The rows follow a moment behind the box, so that typing never waits. */
export function useMachineSearch(
  machines: readonly Equipment[],
): MachineSearch {
  const [text, setText] = useState('');
  const search = useMemo(
    () =>
      createSearch(machines, ({ name, serial, make, model }) => [
        name,
        serial,
        serialKey(serial),
        make,
        model,
      ]),
    [machines],
  );
  const settled = useDeferredValue(text);
  const found = useMemo(() => search(settled), [search, settled]);
  return { text, setText, found };
}
