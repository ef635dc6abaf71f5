import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import type { LocalServer } from '../src/client/local-server';

/** A cart that sells a latte for 4.00, which costs 0.94 to make. */
export async function latteCart(server: LocalServer) {
  const cart = await server.newCart();
  const { owner } = cart;
  const beans = await owner.post('/inventory', {
    name: 'Beans',
    unit: 'g',
    quantity: 2000,
    unitCost: 0.03,
  });
  const milk = await owner.post('/inventory', {
    name: 'Milk',
    unit: 'ml',
    unitCost: 0.002,
  });
  const latte = await owner.post<MenuItem>('/menu-items', {
    name: 'Latte',
    category: 'Coffee',
    price: '4.00',
    lines: [
      { inventoryItemId: beans.id, quantity: 18 },
      { inventoryItemId: milk.id, quantity: 200 },
    ],
  });
  return { ...cart, beans, milk, latte };
}
