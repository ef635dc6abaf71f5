import { costSize, Coster } from '@coffee-cart/core/costing';
import { screen } from '@testing-library/react-native';
import { drink, item, PRICING } from '../../../../core/test/recipe-book';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ingredients = [
  item('Beans', '1 g for 0.03'),
  item('Milk', '1 ml for 0.002'),
  item('Tea', null),
].map((stock) => ({
  ...stock,
  category: '',
  quantity: '1',
  reorderLevel: '0',
  adjustStep: '1',
}));
const coster = new Coster({ ingredients, batches: [] });

function menuItem(name: string, price: string, ...lines: string[]) {
  const recipe = drink(name, price, ...lines);
  const sizes = recipe.sizes.map((size) => ({
    ...size,
    ...costSize(recipe, size, coster, PRICING),
    lines: size.lines.map((line) => ({ ...line, name: line.inventoryItemId })),
  }));
  return {
    ...recipe,
    sizes,
    category: '',
    method: '',
    version: 3,
    targetMarginPercent: null,
  };
}

const latte = menuItem('Latte', '4', '18 g Beans', '200 ml Milk');
const replies = {
  'GET /inventory': page(ingredients),
  'GET /batches': page([]),
  'GET /menu-options': page([]),
  'GET /menu-items': page([
    latte,
    menuItem('Flat white', '2', '18 g Beans', '200 ml Milk'),
    menuItem('Chai', '4', '3 g Tea'),
  ]),
  'GET /menu-items/:id/cost-history': page([]),
};

it('ranks the board worst first, and filters it', async () => {
  await renderApp('menu', { replies });
  const names = async () =>
    (await screen.findAllByText(/^(Latte|Flat white|Chai)$/)).map(
      ({ props }) => props.children,
    );

  expect(await names()).toEqual(['Chai', 'Flat white', 'Latte']);
  expect(screen.getByText('$4.00 · Tea has no price')).toBeTruthy();
  await press('Below target (1)', 'checkbox');
  expect(await names()).toEqual(['Flat white']);
});

it('recosts on each keystroke, and sends only what changed', async () => {
  const app = await renderApp('menu/edit/Latte', {
    replies: { ...replies, 'PATCH /menu-items/:id': latte },
  });

  await type('Price', '0');
  expect(screen.getByLabelText('Margin: —')).toBeTruthy();
  await type('Price', '0.50');
  expect(screen.getByLabelText('Margin: −88.0%')).toBeTruthy();
  await press('Use $3.15');
  expect(screen.getByLabelText('Margin: 70.2%')).toBeTruthy();

  await press('Remove Beans');
  await type('Quantity of Milk', '');
  await press('Save');
  expect(screen.getByText('Enter a quantity')).toBeTruthy();
  await type('Quantity of Milk', '1/2');
  await press('Save');
  expect(
    app.server.sent('PATCH /menu-items/:id').map(({ body }) => body),
  ).toEqual([
    {
      version: 3,
      sizes: [
        {
          name: '',
          price: '3.15',
          lines: [{ inventoryItemId: 'Milk', quantity: '0.5', unit: 'ml' }],
        },
      ],
    },
  ]);
});

it('keeps what was typed when a save is refused', async () => {
  await renderApp('menu/edit/Latte', {
    replies: {
      ...replies,
      'PATCH /menu-items/:id': refusal(409, 'conflict', 'Not now.'),
    },
  });
  await type('Quantity of Beans', '20');
  await press('Save');
  expect(await screen.findByText('Not now.')).toBeTruthy();
  expect(screen.getByLabelText('Cost: $1.00')).toBeTruthy();
});

describe('an incomplete recipe asks in place for', () => {
  async function fix(line: string) {
    const app = await renderApp('menu/Special', {
      replies: {
        ...replies,
        'GET /menu-items': page([menuItem('Special', '4', line)]),
        'PATCH /inventory/:id': ingredients[1],
        'POST /inventory/:id/prices': ingredients[2],
      },
    });
    await press(/^Fix /);
    return (route: string) => app.server.sent(route).map(({ body }) => body);
  }

  test('a price', async () => {
    const sent = await fix('3 g Tea');
    await type('Unit cost', '0.08');
    await press('Save price');
    expect(sent('POST /inventory/Tea/prices')).toMatchObject([
      { pack: { quantity: '1', price: '0.08' } },
    ]);
  });

  test('a density', async () => {
    const sent = await fix('200 g Milk');
    await type('Density', '1.03');
    await press('Save');
    expect(sent('PATCH /inventory/Milk')).toEqual([{ densityGPerMl: '1.03' }]);
  });

  test('a size', async () => {
    const sent = await fix('2 jug Milk');
    await type('Holds', '350');
    await press('Save');
    expect(sent('PATCH /inventory/Milk')).toEqual([
      { unitSizes: [{ name: 'jug', quantity: '350', unit: 'ml' }] },
    ]);
  });
});

it('tries a price without saving it', async () => {
  await renderApp('what-if?inventoryItemId=Beans', { replies });
  await type('By', '12');
  expect(await screen.findByText('Margin 76.5% → 74.9%')).toBeTruthy();
});

it('charts the cost up to today', async () => {
  const point = (date: string, cost: string) => ({
    date,
    costs: [cost],
    estimated: false,
  });
  await renderApp('menu/Latte', {
    replies: {
      ...replies,
      'GET /menu-items/:id/cost-history': page([
        point('2026-01-05', '0.9'),
        point('2026-03-01', '0.94'),
      ]),
    },
  });
  expect(
    await screen.findByLabelText(
      'Cost over time: from $0.90 (Jan 5, 2026) to $0.94 (Today)',
    ),
  ).toBeTruthy();
});

it('prints the drinks that the board is narrowed to', async () => {
  await renderApp('menu?show=below_target', { replies });
  await press('Print');
  await press(/^Costing sheet/);
  const { html } = (await screen.findByLabelText(/^Preview of/)).props.source;
  expect(html).toContain('Flat white');
  expect(html).not.toContain('Latte');
});
