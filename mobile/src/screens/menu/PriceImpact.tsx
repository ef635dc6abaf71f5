import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import { costChanges, withRecords } from '@coffee-cart/core/costing';
import { useMemo, type ReactElement } from 'react';
import { CostChanges } from './CostChanges';
import { useRecipeBook } from './use-recipe-book';

interface Props {
  before: Ingredient;
  after: Ingredient;
  onLeave?: () => void;
}

/** What a change to one item does to the menu, whether or not it is saved yet. */
export function PriceImpact({ before, after, onLeave }: Props): ReactElement {
  const { data: book } = useRecipeBook();
  const changes = useMemo(
    () =>
      book
        ? costChanges(
            { ...book, ingredients: withRecords(book.ingredients, [before]) },
            [after],
          )
        : [],
    [book, before, after],
  );
  return <CostChanges changes={changes} onLeave={onLeave} />;
}
