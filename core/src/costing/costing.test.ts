import {
  batch,
  book,
  compareFractionsByValue,
  drink,
  item,
  line,
  PRICING,
} from '../../test/recipe-book';
import {
  exact,
  formatMoney,
  formatPercent,
  toDecimal,
  toFixed,
} from '../numbers';
import {
  atTrialPrice,
  costChanges,
  Coster,
  costHistory,
  costOption,
  costPercent,
  costSize,
  describeLoop,
  describeProblem,
  figuresOf,
  findLoop,
  formatMargin,
  itemIdsIn,
  lostUnits,
  recipeRows,
  recipesMeasuring,
  scaleBatch,
  suggestedPrice,
  usesOf,
  worstFirst,
  type BatchRecipe,
} from '.';
import type { Ingredient } from '../contracts/inventory';

beforeAll(compareFractionsByValue);

const beans = item('Beans', '1 g for 0.03');
const milk = item('Milk', '1 ml for 0.002');
const oat = item('Oat', '1 ml for 0.004');
const latte = drink('Latte', '4.00', '18 g Beans', '200 ml Milk');

function cost(
  ingredients: Ingredient[],
  lines: string[],
  batches: BatchRecipe[] = [],
) {
  return new Coster({ ingredients, batches }).lines(lines.map(line), {
    name: 'Drink',
  });
}

describe('the cost of a line', () => {
  const pump = { unitSizes: [{ name: 'pump', quantity: '7.5', unit: 'ml' }] };
  it.each([
    ['5 lb for 62.50', {}, '18 g', '0.496040'],
    ['1 gal for 4.29', {}, '200 ml', '0.226660'],
    ['384 fl_oz for 42.00', {}, '10 fl_oz', '1.093750'],
    ['160 g for 1.52', {}, '160 g', '1.520000'],
    ['12 each for 12.00', {}, '1 each', '1.000000'],
    ['10 lb for 5.60', { yieldPercent: '75' }, '10 lb', '7.466667'],
    ['1 ml for 0.002', { densityGPerMl: '1.031' }, '206.2 g', '0.400000'],
    ['750 ml for 9.00', pump, '4 pump', '0.360000'],
    [
      '1 carton for 3.50',
      { unitSizes: [{ name: 'carton', quantity: '1', unit: 'l' }] },
      '200 ml',
      '0.700000',
    ],
    ['1 kg for 0', {}, '18 g', '0.000000'],
  ])('bought as %s %j, %s costs %s', (bought, more, used, expected) => {
    const { total } = cost([item('It', bought, more)], [`${used} It`]);
    expect(toFixed(total!, 6)).toBe(expected);
  });

  it('rounds once, at the end, and subtotals packaging', () => {
    const { total, packaging } = cost(
      [
        item('Beans', '1 lb for 6.00'),
        item('Milk', '1 gal for 3.00'),
        item('Cup', '1 each for 0.19', { isPackaging: true }),
      ],
      ['0.5 oz Beans', '8 fl_oz Milk', '1 each Cup'],
    );
    expect(total!.equals('0.565')).toBe(true);
    expect(formatMoney(total, 'USD')).toBe('$0.57');
    expect(toDecimal(packaging)).toBe('0.19');
  });

  it.each([
    [
      [milk],
      ['206.2 g Milk'],
      'Milk needs a density to go between weight and volume',
    ],
    [
      [item('Cola', '1 bottle for 1.15')],
      ['300 ml Cola'],
      'Cola needs the size of one bottle',
    ],
    [
      [item('Lemon', '5 each for 1.50')],
      ['20 g Lemon'],
      'Lemon needs the size of one piece',
    ],
    [
      [beans, item('Milk', null)],
      ['18 g Beans', '1 g Milk', '2 g Milk'],
      'Milk has no price',
    ],
    [[], [], 'Drink has no ingredients'],
    [[], ['1 g Gone'], 'An ingredient no longer exists'],
  ])('is unknown, and says why: case %#', (ingredients, lines, why) => {
    const { total, problems } = cost(ingredients, lines);
    expect(problems.map(describeProblem)).toEqual([why]);
    expect(figuresOf(total, '4', PRICING)).toMatchObject({
      cost: null,
      marginPercent: null,
      standing: 'incomplete',
    });
  });
});

describe('margins', () => {
  const { total } = cost([beans, milk], ['18 g Beans', '200 ml Milk']);
  const withTax = { ...PRICING, pricesIncludeTax: true, taxPercent: '20' };

  it.each([
    ['4.00', PRICING, '76.5%', '23.5%', 'on_target'],
    ['0', PRICING, '—', '—', 'no_price'],
    ['0.50', PRICING, '−88.0%', '188.0%', 'below_target'],
    ['4.00', withTax, '71.8%', '28.2%', 'on_target'],
    [
      '4.00',
      { ...withTax, pricesIncludeTax: false },
      '76.5%',
      '23.5%',
      'on_target',
    ],
    [
      '4.00',
      { ...PRICING, targetMarginPercent: '76.5' },
      '76.5%',
      '23.5%',
      'on_target',
    ],
  ])(
    'of 0.94 sold at %s (case %#)',
    (price, pricing, margin, share, standing) => {
      const figures = figuresOf(total, price, pricing);
      expect(toDecimal(figures.cost!)).toBe('0.94');
      expect(formatPercent(figures.marginPercent)).toBe(margin);
      expect(formatPercent(costPercent(figures))).toBe(share);
      expect(figures.standing).toBe(standing);
    },
  );

  it.each([
    [PRICING, '4.7'],
    [{ ...PRICING, priceStep: '0.25' }, '4.75'],
    [withTax, '5.65'],
  ])(
    'suggests a price for a target of 80 percent (case %#)',
    (pricing, price) => {
      const suggested = suggestedPrice(total, {
        ...pricing,
        targetMarginPercent: '80',
      });
      expect(toDecimal(suggested!)).toBe(price);
    },
  );

  it("lets a drink override the business's target", () => {
    const coster = new Coster(book({ ingredients: [beans, milk] }));
    const own = { ...latte, targetMarginPercent: '80' };
    expect(costSize(own, latte.sizes[0]!, coster, PRICING)).toEqual({
      cost: '0.94',
      marginPercent: '76.5',
      standing: 'below_target',
      suggestedPrice: '4.7',
      problems: [],
    });
  });

  it('ranks what needs attention first', () => {
    const ranked = [
      { standing: 'incomplete', marginPercent: null },
      { standing: 'below_target', marginPercent: '-5' },
      { standing: 'below_target', marginPercent: '60' },
      { standing: 'on_target', marginPercent: '9' },
    ] as const;
    expect([...ranked].reverse().sort(worstFirst)).toEqual(ranked);
  });
});

describe('batches', () => {
  const bag = item('Beans', '1 lb for 12.50');
  const brew = batch('Brew', '48 fl_oz', '1 lb Beans');

  it('cost their share of the yield', () => {
    expect(toFixed(cost([bag], ['4 fl_oz @Brew'], [brew]).total!, 6)).toBe(
      '1.041667',
    );
  });

  it('pass up the item that has no price', () => {
    const { problems } = cost([item('Beans', null)], ['4 fl_oz @Brew'], [brew]);
    expect(problems).toEqual([
      { kind: 'no_price', inventoryItemId: 'Beans', name: 'Beans' },
    ]);
  });

  it('nest deeper than the call stack', () => {
    const chain = Array.from({ length: 20_000 }, (_, n) =>
      batch(`B${n}`, '1 g', n === 0 ? '1 g Beans' : `1 g @B${n - 1}`),
    );
    expect(toDecimal(cost([beans], ['10 g @B19999'], chain).total!)).toBe(
      '0.3',
    );
  });

  it('name a loop at any depth, and take a diamond for none', () => {
    const batches = [
      batch('A', '1 g', '1 g @B', '1 g @C'),
      batch('B', '1 g', '1 g @C'),
      batch('C', '1 g', '1 g Beans'),
    ];
    expect(findLoop(batches, [])).toBeNull();
    const looped = batch('C', '1 g', '1 g @A');
    expect(describeLoop(findLoop([looped], batches)!)).toBe(
      'A batch cannot contain itself: C uses A, which uses B, which uses C.',
    );
    expect(findLoop([batch('A', '1 g', '1 g @A')], [])).toEqual(['A', 'A']);
    const { total, problems } = cost([], ['1 g @A'], [...batches, looped]);
    expect([total, problems[0]?.kind]).toEqual([null, 'loop']);
  });

  it('scale to the amount wanted', () => {
    expect(scaleBatch(brew, '3', 'qt')).toEqual([line('2 lb Beans')]);
    expect(scaleBatch(brew, '3', 'kg')).toBeNull();
  });
});

describe('sizes and options', () => {
  const ingredients = [
    beans,
    milk,
    oat,
    item('Cup12', '1 each for 0.12'),
    item('Cup16', '1 each for 0.15'),
  ];
  const coster = new Coster({ ingredients, batches: [] });
  const size = (name: string, price: string, ...lines: string[]) => ({
    name,
    price,
    lines: lines.map(line),
  });
  const small = size(
    '12 oz',
    '4.50',
    '18 g Beans',
    '240 ml Milk',
    '1 each Cup12',
  );
  const large = size(
    '16 oz',
    '5.00',
    '18 g Beans',
    '330 ml Milk',
    '1 each Cup16',
  );
  const swap = {
    id: 'oat',
    name: 'Oat milk',
    upcharge: '0.70',
    lines: [],
    swap: { from: { inventoryItemId: 'Milk' }, to: { inventoryItemId: 'Oat' } },
  };

  it.each([
    [small, '1.14', '74.7%', '1.62', '68.8%'],
    [large, '1.35', '73.0%', '2.01', '64.7%'],
  ])('swaps at the quantity of size %#', (serving, ...expected) => {
    const plain = costSize(latte, serving, coster, PRICING);
    const swapped = costOption(serving, swap, coster, PRICING)!;
    expect([
      plain.cost,
      formatPercent(plain.marginPercent),
      toDecimal(swapped.cost!),
      formatPercent(swapped.marginPercent),
    ]).toEqual(expected);
    expect(swapped.isCovered).toBe(true);
  });

  it('sees that tax leaves an upcharge short', () => {
    const pricing = { ...PRICING, pricesIncludeTax: true, taxPercent: '20' };
    expect(costOption(large, swap, coster, pricing)).toMatchObject({
      extraCost: exact('0.66'),
      isCovered: false,
    });
  });

  it('adds an add-on, and skips a swap with nothing to replace', () => {
    const shot = {
      ...swap,
      swap: null,
      upcharge: '1',
      lines: [line('18 g Beans')],
    };
    expect(costOption(small, shot, coster, PRICING)).toMatchObject({
      cost: exact('1.68'),
      price: exact('5.5'),
    });
    expect(
      costOption(size('', '3', '18 g Beans'), swap, coster, PRICING),
    ).toBeNull();
  });

  it("measures a substitute by the original's own unit", () => {
    const jug = {
      ...milk,
      unitSizes: [{ name: 'jug', quantity: '300', unit: 'ml' }],
    };
    const pantry = new Coster({ ingredients: [jug, oat], batches: [] });
    expect(
      costOption(size('', '4', '1 jug Milk'), swap, pantry, PRICING)?.cost,
    ).toEqual(exact('1.2'));
  });

  it('lays sizes side by side', () => {
    expect(recipeRows([small, large]).map((row) => row.quantities)).toEqual([
      ['18', '18'],
      ['240', '330'],
      ['1', null],
      [null, '1'],
    ]);
  });

  it('keeps a later size’s own cup beside the first’s, ahead of the lid', () => {
    const rows = recipeRows([
      size('S', '4', '18 g Beans', '1 each Small', '1 each Lid'),
      size(
        'L',
        '5',
        '18 g Beans',
        '1 each Large',
        '1 each Lid',
        '1 each Straw',
      ),
    ]);
    expect(rows.map((row) => row.inventoryItemId).join(' ')).toBe(
      'Beans Small Large Lid Straw',
    );
  });

  it('reports a price that only a swap feels', () => {
    const drinks = [{ ...latte, sizes: [small], optionIds: ['oat'] }, latte];
    const changes = costChanges(
      book({ ingredients, drinks, options: [swap] }),
      [atTrialPrice(oat, { percent: '50' })],
    );
    expect(changes).toMatchObject([
      {
        sizeName: '12 oz',
        optionName: 'Oat milk',
        price: '5.2',
        targetMarginPercent: '70',
        before: { cost: '1.62' },
        after: { cost: '2.1' },
      },
    ]);
  });
});

describe('when prices move', () => {
  const menu = book({
    ingredients: [beans, milk],
    batches: [
      batch('Double', '1 each', '2 shot @Shot'),
      batch('Shot', '1 shot', '9 g Beans'),
    ],
    drinks: [
      latte,
      drink('Espresso', '3', '1 each @Double'),
      drink('Steamer', '3', '200 ml Milk'),
      { ...drink('Retired', '3', '9 g Beans'), archived: true },
    ],
  });

  it('lists each drink touched, through batches too', () => {
    const changes = costChanges(menu, [atTrialPrice(beans, { percent: '12' })]);
    expect(changes).toMatchObject([
      {
        name: 'Latte',
        before: { cost: '0.94' },
        after: { cost: '1.0048', marginPercent: '74.88' },
      },
      { name: 'Espresso', before: { cost: '0.54' }, after: { cost: '0.6048' } },
    ]);
    expect(costChanges(menu, [item('Beans', '1 kg for 30')])).toEqual([]);
  });

  it('finds where an item is used, and what a drink comes down to', () => {
    expect(
      usesOf({ inventoryItemId: 'Beans' }, menu).map((use) => [
        use.name,
        use.through,
      ]),
    ).toEqual([
      ['Latte', null],
      ['Espresso', 'Double'],
      ['Retired', null],
      ['Double', 'Shot'],
      ['Shot', null],
    ]);
    expect([...itemIdsIn([line('1 each @Double')], menu.batches)]).toEqual([
      'Beans',
    ]);
  });

  it('tells a unit change that converts from one that does not', () => {
    expect(lostUnits(beans, { ...beans, unit: 'kg' })).toEqual([]);
    const lost = lostUnits(beans, { ...beans, unit: 'each' });
    expect(lost).toEqual(['g', 'kg', 'oz', 'lb']);
    expect(recipesMeasuring({ inventoryItemId: 'Beans' }, lost, menu)).toEqual([
      'Latte',
      'Retired',
      'Shot',
    ]);
  });

  it("charts today's recipe at past prices", () => {
    const price = (date: string, of: Ingredient) => ({
      date,
      inventoryItemId: of.id,
      pack: of.pack!,
    });
    const points = costHistory(latte, menu, [
      price('2026-01-01', item('Beans', '1 g for 0.02')),
      price('2026-03-01', milk),
      price('2026-06-01', item('Beans', '1 g for 0.05')),
      price('2026-06-01', beans),
    ]);
    expect(points).toEqual([
      { date: '2026-01-01', costs: ['0.76'], estimated: true },
      { date: '2026-03-01', costs: ['0.76'], estimated: false },
      { date: '2026-06-01', costs: ['0.94'], estimated: false },
    ]);
  });
});

it('never rounds a margin up onto the target that it misses', () => {
  const shown = ['69.94', '69.96', '69.999', '70.04', null].map((margin) =>
    formatMargin(margin, '70'),
  );
  expect(shown).toEqual(['69.9%', '69.96%', '69.99%', '70.0%', '—']);
});
