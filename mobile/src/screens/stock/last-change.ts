import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { create } from 'zustand';

type Change = { before: InventoryItem; after: InventoryItem };

/** The last save of an item, for its screen to show what that did to the menu. */
export const useLastChange = create<Change | null>(() => null);

export function noteChange(change: Change | null): void {
  useLastChange.setState(change, true);
}
