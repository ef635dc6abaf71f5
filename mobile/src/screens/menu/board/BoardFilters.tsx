import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import { STANDING_LABELS } from '@coffee-cart/core/costing';
import { memo } from 'react';
import { useIsOwner } from '../../../auth/account';
import { Chip } from '../../../components/Chip';
import { Chips } from '../../../components/Chips';
import { categoriesOf, passes, type BoardView, type Filter } from './board';

const FILTERS: [Filter, string][] = [
  ['below_target', STANDING_LABELS.below_target],
  ['incomplete', STANDING_LABELS.incomplete],
  ['archived', 'Archived'],
];

interface Props {
  drinks: readonly MenuItem[];
  category?: string;
  show?: Filter;
  onChange: (change: BoardView) => void;
}

/** Categories, after the owner's filters that would find something. */
export const BoardFilters = memo(function BoardFilters({
  drinks,
  category = '',
  show,
  onChange,
}: Props) {
  const isOwner = useIsOwner();
  const filterChips = FILTERS.map(([value, label]) => {
    const { length } = drinks.filter((drink) => passes(drink, value));
    const selected = show === value;
    return (
      (length > 0 || selected) && (
        <Chip
          key={value}
          label={`${label} (${length})`}
          selected={selected}
          onPress={() => onChange({ show: selected ? undefined : value })}
        />
      )
    );
  });
  const categories = categoriesOf(
    drinks.filter(
      (drink) =>
        drink.archived === (show === 'archived') || drink.category === category,
    ),
  );
  return (
    <Chips
      scroll
      label="Category"
      leading={isOwner && filterChips}
      options={[{ value: '', label: 'All' }, ...categories]}
      value={category}
      onChange={(chosen) => onChange({ category: chosen })}
    />
  );
});
