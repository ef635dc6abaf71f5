import {
  EXPORT_KINDS,
  IMPORT_KINDS,
  PROGRESS_TYPE,
  type ImportChoices,
  type ImportPreview,
  type ImportResult,
} from '@coffee-cart/core/contracts/imports';
import { parse } from 'csv-parse/sync';
import { useServer } from '../../test/server';
import type { ApiClient } from '../client/api-client';
import { spreadsheetForm } from '../client/spreadsheet-form';
import { EquipmentService } from '../equipment/equipment.service';

const server = useServer();

const preview = (
  who: ApiClient,
  kind: string,
  file: string,
  choices?: ImportChoices,
) =>
  who.post<ImportPreview>(
    `/imports/${kind}/preview`,
    spreadsheetForm(file, choices),
  );
const apply = async (
  who: ApiClient,
  kind: string,
  file: string,
  choices?: ImportChoices,
) =>
  (
    await who.post<ImportResult>(
      `/imports/${kind}`,
      spreadsheetForm(file, choices),
    )
  ).counts;
const download = async (who: ApiClient, path: string) =>
  (await who.send('GET', path)).text();
const byName = async (who: ApiClient, path: string) =>
  Object.fromEntries(
    (await who.list<any>(path)).map((record) => [record.name, record]),
  );
const counts = (some: object) => ({
  create: 0,
  update: 0,
  unchanged: 0,
  error: 0,
  ...some,
});
const errorsOf = ({ rows }: ImportPreview) =>
  rows.flatMap(({ row, errors }) =>
    errors.map(({ column, message }) => `${row} ${column}: ${message}`),
  );

async function ownerWithTemplates(...kinds: string[]) {
  const { owner } = await server.newBusiness();
  for (const kind of kinds)
    await apply(
      owner,
      kind,
      await download(owner, `/imports/${kind}/template`),
    );
  return owner;
}

test('the templates give a costed menu and a registry, and a second import changes nothing', async () => {
  const owner = await ownerWithTemplates(...IMPORT_KINDS);
  const menu = await byName(owner, '/menu-items');
  expect(Number(menu.Espresso.cost)).toBeCloseTo(0.49604, 6);
  expect(menu.Latte.sizes.map(({ name, price }: any) => [name, price])).toEqual(
    [
      ['Small', '4.5'],
      ['Large', '5'],
    ],
  );
  // 10 fl oz of a 42.00 case, and 15 ml of a batch that holds 0.80 of sugar.
  expect(menu['Oat steamer'].cost).toBe('1.10975');
  expect((await byName(owner, '/equipment')).Generator).toMatchObject({
    status: 'needs_repair',
    purchasePrice: '1199',
    warrantyEnd: '2026-06-30',
  });
  expect(Object.keys(await byName(owner, '/vendors'))).toEqual([
    'Hilltop Roasters',
    'Valley Dairy',
  ]);

  for (const [kind, unchanged] of [
    ['inventory', 5],
    ['menu', 4],
    ['equipment', 3],
  ] as const) {
    const file = await download(owner, `/imports/${kind}/template`);
    expect(await apply(owner, kind, file)).toEqual(counts({ unchanged }));
  }
});

describe('inventory', () => {
  test('a price list shows what it does to margins, saves nothing until confirmed, and leaves stock alone', async () => {
    const owner = await ownerWithTemplates('inventory', 'menu');
    const file =
      'Product;Pack size;Price\nESPRESSO BEANS;5 lb;70,00\nCocoa;1 kg;9,50';
    const shown = await preview(owner, 'inventory', file);
    expect(shown.rows).toMatchObject([
      {
        action: 'update',
        changes: [
          { label: 'Price', from: '5 lb for $62.50', to: '5 lb for $70.00' },
        ],
      },
      {
        action: 'create',
        errors: [],
        values: {
          name: 'Cocoa',
          unit: 'kg',
          pack: { quantity: '1', unit: 'kg', price: '9.5' },
        },
      },
    ]);
    expect(shown.costChanges.map(({ name }) => name).sort()).toEqual([
      'Espresso',
      'Latte',
      'Latte',
    ]);
    expect(await owner.list('/inventory')).toHaveLength(5);

    await apply(owner, 'inventory', file);
    expect((await byName(owner, '/inventory'))['Espresso beans']).toMatchObject(
      { quantity: '4500', unit: 'g', pack: { price: '70' } },
    );
    const promised = shown.costChanges.find(({ name }) => name === 'Espresso')!;
    expect((await byName(owner, '/menu-items')).Espresso.marginPercent).toBe(
      promised.after.marginPercent,
    );
  });

  test("amounts convert to an item's own unit, and never one for one", async () => {
    const owner = await ownerWithTemplates('inventory');
    const shown = await preview(
      owner,
      'inventory',
      [
        'Name,In stock,Unit,Pack size,Pack price',
        'Espresso beans,2,Kg,,',
        'Whole milk,3,cartons,,',
        'Sugar,,,,4.00',
        'Cocoa,,g,,12.00',
        'espresso beans,1,kg,,',
      ].join('\n'),
    );
    expect(shown.rows[0].values).toMatchObject({ unit: 'g', quantity: '2000' });
    expect(shown.rows[2].values.pack).toMatchObject({
      quantity: '2',
      unit: 'kg',
      price: '4',
    });
    expect(errorsOf(shown)).toEqual([
      '3 In stock: This item is counted in ml. Converting from cartons needs the size of one cartons.',
      '5 Pack size: Fill in how much the price buys.',
      '6 Name: Row 2 has the same name. Keep one.',
    ]);
  });
});

describe('the menu', () => {
  const header = 'Menu item,Size,Price,Ingredient,Quantity,Batch yield\n';

  test('a file changes only the sizes that it lists, and merged cells fill down', async () => {
    const owner = await ownerWithTemplates('inventory', 'menu');
    await apply(
      owner,
      'menu',
      `${header}Latte,Large,5.25,Espresso beans,20,\n,,,Oat milk,12 fl oz,\nEspresso,,3.25,,,`,
    );
    const { Latte, Espresso } = await byName(owner, '/menu-items');
    expect(Latte.sizes).toMatchObject([
      { name: 'Small', price: '4.5', lines: [{}, {}, {}] },
      {
        name: 'Large',
        price: '5.25',
        lines: [
          { quantity: '20', unit: 'g' },
          { name: 'Oat milk', quantity: '12' },
        ],
      },
    ]);
    expect(Espresso).toMatchObject({
      price: '3.25',
      lines: [{ quantity: '18' }],
    });
  });

  test('swaps and add-ons are changed, offered and checked like recipes', async () => {
    const owner = await ownerWithTemplates('inventory', 'menu');
    const file = (...rows: string[]) =>
      [
        'Menu item,Size,Ingredient,Quantity,Upcharge,Replaces,Swaps and add-ons',
        ...rows,
      ].join('\n');
    await apply(
      owner,
      'menu',
      file(
        'Latte,Small,,,,,Oat; Shot',
        'Oat,,Oat milk,,0.70,Whole milk,',
        'Shot,,Espresso beans,18,1,,',
      ),
    );
    expect((await byName(owner, '/menu-items')).Latte.optionIds).toHaveLength(
      2,
    );
    expect(await apply(owner, 'menu', file('Oat,,Oat milk,2,,,'))).toEqual(
      counts({ update: 1 }),
    );
    expect((await byName(owner, '/menu-options')).Oat).toMatchObject({
      upcharge: '0.7',
      swap: null,
      lines: [{ quantity: '2' }],
    });
    expect(
      errorsOf(
        await preview(
          owner,
          'menu',
          file('Espresso,,,,,,Soy', 'Soy,,Oat milk,,0.5,Oat milk,'),
        ),
      ),
    ).toEqual([
      expect.stringContaining(
        '2 Swaps and add-ons: No swap or add-on is called “Soy”',
      ),
      '3 Replaces: A swap needs two different ingredients.',
    ]);
  });

  test('one bad row holds back its whole recipe, and whatever needs that recipe', async () => {
    const owner = await ownerWithTemplates('inventory');
    const file =
      header +
      [
        'Mocha,,4.00,Espresso beans,18,',
        'Mocha,,4.50,Chocolate,20,',
        'Sweet shot,,3.00,Syrup,10,',
        'Syrup,,,Sugar,lots,1 l',
        'A,,,B,1,1 l',
        'B,,,A,1,1 l',
        'Doppio,,3.50,Espresso beans,18,',
      ].join('\n');
    expect(errorsOf(await preview(owner, 'menu', file))).toEqual([
      '3 Price: This differs from row 2 of the same recipe.',
      expect.stringMatching(
        /^3 Ingredient: No stock item or batch is called “Chocolate”/,
      ),
      '4 Ingredient: The batch Syrup has an error in its own rows.',
      '5 Quantity: “lots” is not a number.',
      expect.stringContaining('A uses B, which uses A'),
      expect.stringContaining('A uses B, which uses A'),
    ]);
    await expect(apply(owner, 'menu', file)).rejects.toMatchObject({
      status: 409,
      code: 'rows_have_errors',
    });
    expect(await owner.list('/menu-items')).toEqual([]);
    expect(await apply(owner, 'menu', file, { skipErrors: true })).toEqual(
      counts({ create: 1, error: 5 }),
    );
    expect(Object.keys(await byName(owner, '/menu-items'))).toEqual(['Doppio']);
  });
});

describe('equipment', () => {
  test('is found by serial number or name, and namesakes stay apart', async () => {
    const { owner } = await server.newBusiness();
    const header = 'Name,Serial,Location,Bought,Warranty\n';
    const file = `${header}Jug,,,,\nJug,,Cart,,\nGrinder,007,,2025-05-01,3 years\nKettle,,,,lifetime`;
    expect(await apply(owner, 'equipment', file)).toEqual(
      counts({ create: 4 }),
    );
    expect(await apply(owner, 'equipment', file)).toEqual(
      counts({ unchanged: 4 }),
    );
    const shown = await preview(
      owner,
      'equipment',
      `${header}Old grinder,007,,,\nKettle,K1,,,\nJug,,Van,,\nUrn,,,,2 years`,
    );
    expect(shown.rows.map(({ action }) => action)).toEqual([
      'update',
      'update',
      'error',
      'error',
    ]);
    expect(errorsOf(shown)).toEqual([
      expect.stringContaining('more than one machine'),
      expect.stringContaining('needs a purchase'),
    ]);
    expect((await byName(owner, '/equipment')).Grinder).toMatchObject({
      serial: '007',
      warrantyEnd: '2028-05-01',
    });
  });

  test('an open question stops the import, even when errors may be left out', async () => {
    const { owner } = await server.newBusiness();
    const file = 'Name,Bought\nFridge,03/04/2024';
    await expect(
      apply(owner, 'equipment', file, { skipErrors: true }),
    ).rejects.toMatchObject({ code: 'question_open' });
    await apply(owner, 'equipment', file, {
      answers: { 'column-1': 'day-first' },
    });
    expect((await byName(owner, '/equipment')).Fridge.purchaseDate).toBe(
      '2024-04-03',
    );
  });
});

describe('saving', () => {
  const machines = (count: number) =>
    `Name,Vendor\n${Array.from({ length: count }, (_, n) => `Jug ${n},Depot`).join('\n')}`;

  test('reports progress when asked', async () => {
    const { owner } = await server.newBusiness();
    const response = await owner.send(
      'POST',
      '/imports/equipment',
      spreadsheetForm(machines(1001)),
      { Accept: PROGRESS_TYPE },
    );
    const events = (await response.text())
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(events.slice(-2)).toEqual([
      { saved: 1000, total: 1001 },
      { counts: counts({ create: 1001 }) },
    ]);
  });

  test('a failure part of the way leaves nothing behind', async () => {
    const { owner } = await server.newBusiness();
    const equipment = server.app.get(EquipmentService);
    const saveMany = equipment.saveMany.bind(equipment);
    jest
      .spyOn(equipment, 'saveMany')
      .mockImplementationOnce(saveMany)
      .mockRejectedValueOnce(
        Object.assign(new Error('Full'), { code: 'ENOSPC' }),
      );
    await expect(
      apply(owner, 'equipment', machines(1001)),
    ).rejects.toMatchObject({ code: 'disk_full' });
    expect(await owner.list('/equipment')).toEqual([]);
    expect(await owner.list('/vendors')).toEqual([]);
  });

  test('two imports of one file at once add it once', async () => {
    const { owner } = await server.newBusiness();
    await Promise.all([1, 2].map(() => apply(owner, 'equipment', machines(3))));
    expect(await owner.list('/equipment')).toHaveLength(3);
  });
});

describe('exports', () => {
  const IMPORTED_AS = [
    ['inventory', 'inventory'],
    ['recipes', 'menu'],
    ['costed-menu', 'menu'],
    ['equipment', 'equipment'],
  ];
  let owner: ApiClient;

  beforeAll(async () => {
    owner = await ownerWithTemplates(...IMPORT_KINDS);
    const syrup = await owner.post('/inventory', {
      name: '=1+1',
      category: '@home; "x"',
      unit: 'bottle',
      quantity: '1.125',
      densityGPerMl: '1.031',
      yieldPercent: '87.5',
      unitSizes: [
        { name: 'bottle', quantity: '750', unit: 'ml' },
        { name: 'pump', quantity: '7.125', unit: 'ml' },
      ],
      pack: { quantity: '6', unit: 'bottle', price: '54.125' },
    });
    await owner.post('/inventory', {
      name: 'Total',
      unit: 'cup',
      unitCost: '0.001133333333',
    });
    const brew = await owner.post('/batches', {
      name: 'Cold brew',
      yieldQuantity: '48',
      yieldUnit: 'fl_oz',
      method: 'Steep.\n- Strain',
      lines: [{ inventoryItemId: syrup.id, quantity: '4', unit: 'pump' }],
    });
    await owner.post('/menu-items', {
      name: 'Cold brew',
      price: '0.01',
      targetMarginPercent: '80',
      lines: [{ batchId: brew.id, quantity: '40' }],
    });
    const swap = await owner.post('/menu-options', {
      name: 'Cold brew',
      upcharge: '0.7',
      swap: { from: { inventoryItemId: syrup.id }, to: { batchId: brew.id } },
    });
    const addOn = await owner.post('/menu-options', {
      name: 'Sweet; strong',
      lines: [
        { inventoryItemId: syrup.id, quantity: '2', unit: 'pump' },
        { batchId: brew.id, quantity: '1' },
      ],
    });
    await owner.post('/menu-items', { name: 'Water' });
    await owner.post('/menu-items', { name: 'Tonic', optionIds: [addOn.id] });
    await owner.post('/menu-items', {
      name: 'Soda',
      optionIds: [swap.id, addOn.id],
    });
    await owner.post('/equipment', {
      name: 'Grinder',
      warrantyLifetime: true,
      currentValue: '1.299',
      notes: '+1\nspare burr',
    });
    const fridge = await owner.post('/equipment', {
      name: '<b>x</b>',
      serial: '0012',
      purchaseDate: '2020-10-07',
      warrantyMonths: 18,
      purchasePrice: '1300',
      salvageValue: '100',
      usefulLifeMonths: 12,
    });
    await owner.post(`/equipment/${fridge.id}/logs`, {
      date: '2021-01-02',
      description: '=HYPERLINK("x")',
      cost: '12.5',
    });
  });

  const rowsOf = async (who: ApiClient, kind: string): Promise<any[]> =>
    parse(await download(who, `/exports/${kind}`), {
      columns: true,
      bom: true,
    });

  test('import back unchanged, and give another business the same lists', async () => {
    const { owner: other } = await server.newBusiness();
    const withoutIds = async (who: ApiClient, kind: string) =>
      (await rowsOf(who, kind))
        .map((row) => JSON.stringify({ ...row, 'App ID': '' }))
        .sort();
    for (const [exported, kind] of IMPORTED_AS) {
      const file = await download(owner, `/exports/${exported}`);
      const again = await preview(owner, kind, file);
      expect(again.questions).toEqual([]);
      expect(again.rows).toHaveLength(parse(file, { bom: true }).length - 1);
      expect(again.rows.filter(({ action }) => action !== 'unchanged')).toEqual(
        [],
      );
      await apply(other, kind, file);
      expect(await withoutIds(other, exported)).toEqual(
        await withoutIds(owner, exported),
      );
    }
    expect(await other.list('/menu-options')).toMatchObject([
      { upcharge: '0.7', swap: { from: { name: '=1+1' } }, lines: [] },
      { swap: null, lines: [{ unit: 'pump' }, { name: 'Cold brew' }] },
    ]);
    expect((await byName(other, '/menu-items')).Soda.optionIds).toHaveLength(2);
  });

  test("hold the app's own figures, and no formula", async () => {
    for (const kind of EXPORT_KINDS) {
      const cells = (await rowsOf(owner, kind)).flatMap(Object.values<string>);
      expect(
        cells.filter((cell) => /^[=+@-]/.test(cell) && !/^-[\d.]+$/.test(cell)),
      ).toEqual([]);
    }
    const machines = await owner.list<any>('/equipment');
    for (const row of await rowsOf(owner, 'equipment')) {
      expect(Number(row['Value (calculated)'])).toBeCloseTo(
        Number(machines.find(({ id }) => id === row['App ID']).value),
        2,
      );
    }
    const costed = await rowsOf(owner, 'costed-menu');
    expect(costed.find((row) => row['Menu item'] === 'Espresso')).toMatchObject(
      { Price: '3.00', 'Cost to make': '0.4960', 'Margin %': '83.5' },
    );
    expect(
      costed.find((row) => row['Menu item'] === 'Cold brew')['Margin %'],
    ).toMatch(/^-\d/);
    expect(await rowsOf(owner, 'maintenance')).toMatchObject([
      {
        'Done on': '2021-01-02',
        'Serial number': '0012',
        'Work done': `'=HYPERLINK("x")`,
        'Cost of work': '12.50',
      },
    ]);
  });
});

test('employees are refused, and bad requests say why', async () => {
  const { owner, employee } = await server.newCart();
  await expect(preview(employee, 'menu', 'Name\nx')).rejects.toMatchObject({
    status: 403,
  });
  await expect(apply(employee, 'menu', 'Name\nx')).rejects.toMatchObject({
    status: 403,
  });
  await expect(employee.get('/exports/inventory')).rejects.toMatchObject({
    status: 403,
  });

  await expect(preview(owner, 'staff', 'Name\nx')).rejects.toMatchObject({
    status: 400,
  });
  await expect(
    owner.post('/imports/menu/preview', new FormData()),
  ).rejects.toMatchObject({ fields: { file: 'Attach a file.' } });
  await expect(
    preview(owner, 'menu', 'Name\nx', { columns: 'no' as any }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(preview(owner, 'menu', '')).rejects.toMatchObject({
    status: 400,
    code: 'unreadable_file',
  });
  await expect(
    preview(owner, 'menu', 'x'.repeat(10 * 2 ** 20 + 1)),
  ).rejects.toMatchObject({ status: 413 });
  await expect(
    preview(owner, 'menu', `Name\n${'x\n'.repeat(20_001)}`),
  ).rejects.toMatchObject({ status: 413, code: 'too_large' });
});
