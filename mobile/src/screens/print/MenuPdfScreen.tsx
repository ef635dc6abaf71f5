import { batchesBehind } from '@coffee-cart/core/costing';
import {
  costingSheetPage,
  recipeCardsPage,
} from '@coffee-cart/core/menu-sheets';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { boardSearch } from '../menu/board/board';
import { useRecipeBook, type Book } from '../menu/use-recipe-book';
import { Preview } from './Preview';

/** Recipe cards or the costing sheet, for one drink or for those on the board. */
export default function MenuPdfScreen({
  route: { params },
}: RouteProps<'MenuPdf'>): ReactElement {
  const business = useBusiness();
  const today = useToday();
  const isCosting = params.sheet === 'costing';
  const title = isCosting ? 'Costing sheet' : 'Recipe cards';

  function pageOf(book: Book): string {
    const drinks = (
      params.drinkId
        ? book.drinks.filter(({ id }) => id === params.drinkId)
        : boardSearch(book.drinks)(params)
    ).sort((a, b) => a.name.localeCompare(b.name));
    if (isCosting)
      return costingSheetPage({ ...book, drinks }, business, today);
    const batches = params.drinkId ? [] : batchesBehind({ ...book, drinks });
    return recipeCardsPage({
      business,
      drinks,
      batches,
      options: book.options,
    });
  }

  return (
    <QueryScreen title={title} query={useRecipeBook()}>
      {(book) => <Preview title={title} html={pageOf(book)} />}
    </QueryScreen>
  );
}
