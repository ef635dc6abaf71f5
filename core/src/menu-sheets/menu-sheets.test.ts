import { batch, book, drink, item } from '../../test/recipe-book';
import { costingSheetPage, recipeCardsPage } from '.';

const business = { name: 'Cart', currency: 'USD' };
const latte = drink('<b>Latte</b>', '2.00', '18 g Beans', '200 ml Milk');
const textOf = (page: string) =>
  page
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

it('prints each size, each line and what is missing on the costing sheet', () => {
  const page = costingSheetPage(
    book({
      ingredients: [
        item('Beans', '1 g for 0.03'),
        item('Milk', '1 ml for 0.002'),
        item('Tea', null),
      ],
      batches: [
        batch('Brew', '1 l', '30 g Tea'),
        batch('Base', '1 l', '1 l @Brew'),
        batch('Unused', '1 l', '1 l Milk'),
      ],
      drinks: [latte, drink('Chai', '4', '200 ml @Base')],
    }),
    business,
    '2026-06-01',
  );
  expect(page).not.toContain('<b>');
  expect(textOf(page)).toContain(
    'Below target $2.00 $0.94 $1.06 53.0% 70% $3.15',
  );
  expect(textOf(page)).toContain('Beans 18 g $0.54 57.4%');
  expect(textOf(page)).toContain('Tea has no price');
  expect(textOf(page)).toMatch(/Brew, 1 l.*Base, 1 l/i);
  expect(page).not.toContain('Unused');
});

it('prints quantities and steps on a card, and no money', () => {
  const lines = latte.sizes[0]!.lines.map((line) => ({
    ...line,
    name: line.inventoryItemId!,
  }));
  const sizes = [
    { name: 'Small', price: '4', cost: '0.94', lines },
    { name: 'Large', price: '5', lines: lines.slice(0, 1) },
  ];
  const page = recipeCardsPage({
    business,
    drinks: [
      {
        ...latte,
        optionIds: [],
        category: '',
        version: 1,
        price: '4',
        lines,
        sizes,
        method: '1. Pull\n\n2. Pour',
      },
    ],
    batches: [],
    options: [],
  });
  expect(page).not.toContain('<b>');
  expect(textOf(page)).toContain(
    'Small Large Beans 18 g 18 g Milk 200 ml — Pull Pour',
  );
  expect(textOf(page)).not.toMatch(/\$|0\.94/);
});
