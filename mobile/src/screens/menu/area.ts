import Coffee from 'lucide-react-native/icons/coffee';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Menu: { show?: 'below_target' | 'incomplete' } | undefined;
    Drink: { id: string; size?: string };
    DrinkForm: { id?: string; copyOf?: string } | undefined;
    RecipeCard: { id: string };
    Batches: undefined;
    Batch: { id: string };
    BatchForm: { id?: string; copyOf?: string } | undefined;
    MenuOptions: undefined;
    MenuOptionForm: { id?: string } | undefined;
    MenuPricing: undefined;
    WhatIf: { inventoryItemId?: string } | undefined;
  }
}

const audience = 'owners';

export const menuArea: Area = {
  audience: 'staff',
  tile: { title: 'Menu', icon: Coffee, tone: 'orange', route: 'Menu' },
  screens: {
    Menu: { path: 'menu', load: () => import('./board/MenuScreen') },
    Drink: {
      audience,
      path: 'menu/:id',
      load: () => import('./drink/DrinkScreen'),
    },
    DrinkForm: {
      audience,
      path: 'menu/edit/:id?',
      load: () => import('./drink/DrinkFormScreen'),
    },
    RecipeCard: {
      path: 'menu/card/:id',
      load: () => import('./drink/RecipeCardScreen'),
    },
    Batches: { path: 'batches', load: () => import('./batches/BatchesScreen') },
    Batch: { path: 'batches/:id', load: () => import('./batches/BatchScreen') },
    BatchForm: {
      audience,
      path: 'batches/edit/:id?',
      load: () => import('./batches/BatchFormScreen'),
    },
    MenuOptions: {
      audience,
      path: 'menu-options',
      load: () => import('./options/OptionsScreen'),
    },
    MenuOptionForm: {
      audience,
      path: 'menu-options/edit/:id?',
      load: () => import('./options/OptionFormScreen'),
    },
    MenuPricing: {
      audience,
      path: 'pricing',
      load: () => import('./board/PricingScreen'),
    },
    WhatIf: {
      audience,
      path: 'what-if',
      load: () => import('./board/WhatIfScreen'),
    },
  },
};
