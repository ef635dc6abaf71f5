import Package from 'lucide-react-native/icons/package';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Stock: { show?: 'low' } | undefined;
    StockItem: { id: string };
    StockItemForm: { id?: string } | undefined;
  }
}

export const stockArea: Area = {
  audience: 'staff',
  tile: { title: 'Stock', icon: Package, tone: 'blue', route: 'Stock' },
  screens: {
    Stock: { path: 'stock', load: () => import('./StockScreen') },
    StockItem: { path: 'stock/item/:id', load: () => import('./ItemScreen') },
    StockItemForm: {
      path: 'stock/edit/:id?',
      audience: 'owners',
      load: () => import('./ItemFormScreen'),
    },
  },
};
