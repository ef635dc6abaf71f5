import type { Equipment } from '@coffee-cart/core/contracts/equipment';

/** Enough of an id to tell machines apart, so that hundreds fit in an address. */
const shortId = (id: string): string => id.slice(-8);

export const toChoice = (ids: readonly string[]): string =>
  ids.map(shortId).join('.');

/** Without a choice, every machine in service. */
export function chosenMachines(
  machines: readonly Equipment[],
  choice?: string,
): Equipment[] {
  const chosen = new Set(choice?.split('.'));
  return machines.filter(({ id, status }) =>
    choice ? chosen.has(shortId(id)) : status !== 'retired',
  );
}
