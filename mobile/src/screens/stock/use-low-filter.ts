import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { isLow } from '@coffee-cart/core/stock';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStock } from '../../api/inventory';

const NONE: ReadonlySet<string> = new Set();

/**
 * Whether an item belongs in a list of low stock. One that is being restocked
 * stays until the screen is left, or the next tap would hit its neighbour.
 */
export function useLowFilter(active = true): (item: InventoryItem) => boolean {
  const watching = useIsFocused() && active;
  const stock = useStock({ enabled: active });
  const [seen, setSeen] = useState(NONE);
  const low = stock?.filter(isLow).map(({ id }) => id) ?? [];
  const shown = new Set([...(watching ? seen : NONE), ...low]);
  const kept = watching ? shown : NONE;
  if (kept.size !== seen.size) setSeen(kept);
  return ({ id }) => !active || shown.has(id);
}
