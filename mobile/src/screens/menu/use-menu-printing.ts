import type {
  Batch,
  MenuItem,
  MenuOption,
} from '@coffee-cart/core/contracts/menu';
import type { RecipeBook } from '@coffee-cart/core/costing';
import { useBusiness, useToday } from '../../auth/account';
import { usePrintPreview } from '../../print';

interface MenuPrinting {
  printCards: (recipes: {
    drinks?: MenuItem[];
    batches?: Batch[];
    options?: MenuOption[];
  }) => void;
  printCostingSheet: (book: RecipeBook) => void;
}

const sheets = () => import('@coffee-cart/core/menu-sheets');

export function useMenuPrinting(): MenuPrinting {
  const preview = usePrintPreview();
  const business = useBusiness();
  const today = useToday();
  return {
    printCards: ({ drinks = [], batches = [], options = [] }) =>
      preview({
        title: 'Recipe cards',
        html: async () =>
          (await sheets()).recipeCardsPage({
            business,
            drinks,
            batches,
            options,
          }),
      }),
    printCostingSheet: (book) =>
      preview({
        title: 'Costing sheet',
        html: async () =>
          (await sheets()).costingSheetPage(book, business, today),
      }),
  };
}
