import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import type { Option } from '../../components/option';

export function categoryOptions(
  items: readonly InventoryItem[] = [],
): Option[] {
  return [...new Set(items.map(({ category }) => category))]
    .filter(Boolean)
    .sort((a, b) => a.localeCompare(b))
    .map((category) => ({ value: category, label: category }));
}
