import type { ImportKind } from '@coffee-cart/core/contracts/imports';
import type { Layout } from '../reading/column';
import { equipmentLayout } from './equipment';
import { inventoryLayout } from './inventory';
import { menuLayout } from './menu';

export const LAYOUTS: Record<ImportKind, Layout> = {
  inventory: inventoryLayout,
  menu: menuLayout,
  equipment: equipmentLayout,
};
