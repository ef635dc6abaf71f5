import type {
  MenuItem,
  MenuSize,
  Standing,
} from '@coffee-cart/core/contracts/menu';
import { worstFirst } from '@coffee-cart/core/costing';
import { createSearch } from '@coffee-cart/core/text';
import type { Option } from '../../../components/option';

export function categoriesOf(drinks: readonly MenuItem[]): Option[] {
  const names = [...new Set(drinks.map(({ category }) => category))];
  return names
    .filter(Boolean)
    .sort()
    .map((name) => ({ value: name, label: name }));
}

export function worstSize(drink: MenuItem): Partial<MenuSize> {
  return [...drink.sizes].sort(worstFirst)[0] ?? {};
}

/** What needs attention first. Without margins, as for employees, by name. */
export function ranked(drinks: readonly MenuItem[]): MenuItem[] {
  return drinks
    .map((drink) => ({ drink, worst: worstSize(drink) }))
    .sort(
      (a, b) =>
        worstFirst(a.worst, b.worst) ||
        a.drink.name.localeCompare(b.drink.name),
    )
    .map(({ drink }) => drink);
}

export type Filter =
  Extract<Standing, 'below_target' | 'incomplete'> | 'archived';

export function passes(
  { archived, sizes }: MenuItem,
  filter: Filter | undefined,
): boolean {
  if (filter === 'archived') return archived;
  return (
    !archived && (!filter || sizes.some(({ standing }) => standing === filter))
  );
}

/** What the board is narrowed to. */
export interface BoardView {
  search?: string;
  category?: string;
  show?: Filter;
}

/** Indexes the drinks once, and gives those in a view in their own order. */
export function boardSearch(
  drinks: readonly MenuItem[],
): (view: BoardView) => MenuItem[] {
  const find = createSearch(drinks, ({ name, category }) => [name, category]);
  return ({ search = '', category, show }) =>
    find(search).filter(
      (drink) =>
        passes(drink, show) && (!category || drink.category === category),
    );
}
