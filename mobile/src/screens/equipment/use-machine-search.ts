import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import { serialKey } from '@coffee-cart/core/equipment';
import { createSearch } from '@coffee-cart/core/text';
import { useMemo } from 'react';

/** Finds machines by name, serial, make or model. */
export function useMachineSearch(
  machines: readonly Equipment[],
): (text: string) => readonly Equipment[] {
  return useMemo(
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
}
