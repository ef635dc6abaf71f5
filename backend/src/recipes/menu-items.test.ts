import { Coster, costSize } from '@coffee-cart/core/costing';
import { toFixed } from '@coffee-cart/core/numbers';
import fc from 'fast-check';
import { latteCart } from '../../test/latte-cart';
import { useServer } from '../../test/server';

const server = useServer();

it('costs a drink from the fields of the simple case', async () => {
  const { owner, latte, beans, milk } = await latteCart(server);

  expect(latte).toMatchObject({
    price: '4',
    cost: '0.94',
    marginPercent: '76.5',
    lines: [
      { inventoryItemId: beans.id, name: 'Beans', quantity: '18', unit: 'g' },
      { inventoryItemId: milk.id, name: 'Milk', quantity: '200', unit: 'ml' },
    ],
  });
  expect(await owner.list('/menu-items')).toEqual([latte]);

  const path = `/menu-items/${latte.id}`;
  expect(await owner.patch(path, { price: 0 })).toMatchObject({
    cost: '0.94',
    marginPercent: null,
  });
  expect(await owner.patch(path, { price: '0,50' })).toMatchObject({
    marginPercent: '-88',
  });
  expect(
    await owner.patch(path, { lines: latte.lines.slice(0, 1) }),
  ).toMatchObject({ price: '0.5', cost: '0.54' });
});

it("follows the business's tax and target, and the drink's own", async () => {
  const { owner, latte } = await latteCart(server);
  const path = `/menu-items/${latte.id}`;

  expect(await owner.patch(path, { targetMarginPercent: 80 })).toMatchObject({
    sizes: [{ standing: 'below_target', suggestedPrice: '4.7' }],
  });
  await owner.patch('/business', {
    pricesIncludeTax: true,
    taxPercent: 20,
    targetMarginPercent: 70,
  });
  expect(await owner.patch(path, { targetMarginPercent: null })).toMatchObject({
    marginPercent: '71.8',
    sizes: [{ standing: 'on_target' }],
  });
});

it('marks a recipe incomplete, naming the item, until it is fixed', async () => {
  const { owner, milk } = await latteCart(server);
  expect(
    await owner.post('/menu-items', { name: 'Water', price: 1 }),
  ).toMatchObject({
    cost: null,
    marginPercent: null,
    sizes: [{ problems: [{ kind: 'no_lines', name: 'Water' }] }],
  });

  const steamer = await owner.post<any>('/menu-items', {
    name: 'Steamer',
    lines: [{ inventoryItemId: milk.id, quantity: 206.2, unit: 'grams' }],
  });
  expect(steamer.sizes[0].problems).toEqual([
    { kind: 'needs_density', inventoryItemId: milk.id, name: 'Milk' },
  ]);
  await owner.patch(`/inventory/${milk.id}`, { densityGPerMl: 1.031 });
  expect(await owner.get(`/menu-items/${steamer.id}`)).toMatchObject({
    cost: '0.4',
  });
});

it('keeps sizes and options, and drops an option that is deleted', async () => {
  const { owner, latte, beans, milk } = await latteCart(server);
  const oat = await owner.post('/inventory', {
    name: 'Oat',
    unit: 'ml',
    unitCost: 0.004,
  });
  const swap = {
    from: { inventoryItemId: milk.id },
    to: { inventoryItemId: oat.id },
  };
  const option = await owner.post('/menu-options', {
    name: 'Oat milk',
    upcharge: 0.7,
    swap,
  });
  const size = (name: string, price: number, ml: number) => ({
    name,
    price,
    lines: [
      { inventoryItemId: beans.id, quantity: 18 },
      { inventoryItemId: milk.id, quantity: ml },
    ],
  });
  const path = `/menu-items/${latte.id}`;

  await owner.patch(path, {
    sizes: [size('12 oz', 4.5, 240), size('16 oz', 5, 330)],
    optionIds: [option.id],
  });
  expect(await owner.patch(path, { price: 4.75 })).toMatchObject({
    optionIds: [option.id],
    sizes: [
      { name: '12 oz', price: '4.75', cost: '1.02' },
      { name: '16 oz', price: '5', cost: '1.2' },
    ],
  });
  expect(await owner.list('/menu-options')).toEqual([option]);
  await expect(
    owner.patch(`/menu-options/${option.id}`, { lines: latte.lines }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(owner.delete(`/inventory/${oat.id}`)).rejects.toThrow(
    'Oat is used in Oat milk',
  );

  await owner.delete(`/menu-options/${option.id}`);
  expect(await owner.get(path)).toMatchObject({ optionIds: [] });
});

it('lets only one of two saves of a version through, and shows it to the other', async () => {
  const { owner, latte } = await latteCart(server);
  const saves = await Promise.allSettled(
    [5, 6].map((price) =>
      owner.patch(`/menu-items/${latte.id}`, { price, version: latte.version }),
    ),
  );
  const current = await owner.get(`/menu-items/${latte.id}`);
  expect(saves).toContainEqual({ status: 'fulfilled', value: current });
  expect(saves).toContainEqual({
    status: 'rejected',
    reason: expect.objectContaining({ status: 409, code: 'stale', current }),
  });
});

it('refuses bad recipes by field, and saves none of them', async () => {
  const { owner, latte, beans } = await latteCart(server);
  const other = await latteCart(server);
  const line = { inventoryItemId: beans.id, quantity: 1 };

  for (const [body, status, field] of [
    [{ lines: [{ ...line, quantity: 0 }] }, 400, 'lines.0.quantity'],
    [{ lines: [line, { quantity: 1 }] }, 400, 'lines.1'],
    [{ lines: [{ ...line, batchId: beans.id }] }, 400, 'lines.0'],
    [{ lines: Array(51).fill(line) }, 400, 'lines'],
    [
      { lines: [{ ...line, inventoryItemId: other.beans.id }] },
      404,
      'lines.0.inventoryItemId',
    ],
    [
      { sizes: [{ lines: [{ batchId: beans.id, quantity: 1 }] }] },
      404,
      'sizes.0.lines.0.batchId',
    ],
    [{ sizes: [] }, 400, 'sizes'],
    [{ sizes: [{}], price: 1 }, 400, 'sizes'],
    [{ sizes: [{ name: 'S' }, { name: 's' }] }, 400, 'sizes.1.name'],
    [{ optionIds: [beans.id] }, 404, 'optionId'],
    [{ targetMarginPercent: 100 }, 400, 'targetMarginPercent'],
  ] as const) {
    await expect(
      owner.post('/menu-items', { name: 'Bad', ...body }),
    ).rejects.toMatchObject({
      status,
      fields: { [field]: expect.any(String) },
    });
  }
  expect(await owner.list('/menu-items')).toEqual([latte]);
  await expect(
    other.owner.patch(`/menu-items/${latte.id}`, { price: 1 }),
  ).rejects.toMatchObject({ status: 404 });
});

it('protects the items that a recipe uses, archived or not', async () => {
  const { owner, latte, beans } = await latteCart(server);
  const item = `/inventory/${beans.id}`;

  await owner.patch(item, { unit: 'kg' });
  expect(await owner.get(`/menu-items/${latte.id}`)).toEqual(latte);
  await expect(
    owner.patch(item, {
      unit: 'each',
      quantity: 2,
      reorderLevel: 0,
      adjustStep: 1,
      unitCost: 15,
    }),
  ).rejects.toMatchObject({ code: 'unit_not_convertible' });

  await owner.patch(`/menu-items/${latte.id}`, { archived: true });
  expect(await owner.list('/menu-items')).toEqual([]);
  expect(await owner.list('/menu-items?includeArchived=true')).toHaveLength(1);
  await expect(owner.delete(item)).rejects.toThrow(
    '409: Beans is used in Latte (archived)',
  );

  await owner.delete(`/menu-items/${latte.id}`);
  await owner.delete(item);
});

it('gives an employee recipes and prices, but no cost, margin or target', async () => {
  const { owner, employee, latte, beans } = await latteCart(server);
  const lines = [{ inventoryItemId: beans.id, quantity: 9 }];
  const shot = await owner.post('/batches', { name: 'Shot', lines });
  const option = await owner.post('/menu-options', { name: 'Extra', lines });
  await owner.patch(`/menu-items/${latte.id}`, {
    targetMarginPercent: '81.25',
  });

  expect(await employee.list('/menu-items')).toMatchObject([
    { price: '4', lines: latte.lines },
  ]);
  for (const path of [
    '/menu-items',
    `/menu-items/${latte.id}`,
    '/batches',
    `/batches/${shot.id}`,
    '/menu-options',
    `/menu-options/${option.id}`,
    '/inventory',
    '/me',
  ]) {
    expect(JSON.stringify(await employee.get(path))).not.toMatch(
      /cost|margin|suggested|standing|problems|"pack"/i,
    );
  }
  for (const [method, path] of [
    ['GET', `/menu-items/${latte.id}/cost-history`],
    ['POST', '/menu-items/what-if'],
    ['POST', '/batches'],
    ['PATCH', `/menu-items/${latte.id}`],
    ['DELETE', `/menu-options/${option.id}`],
  ] as const) {
    expect((await employee.send(method, path)).status).toBe(403);
  }

  const readable = await server.sqlAs(
    employee,
    `select tablename from pg_tables where schemaname = 'public' and has_table_privilege(format('%I.%I', schemaname, tablename), 'select')`,
  );
  const rowsFor = async (member: typeof owner) => {
    const rows = [];
    for (const { tablename } of readable)
      rows.push(await server.sqlAs(member, `select * from "${tablename}"`));
    return JSON.stringify(rows);
  };
  const [ownersRows, employeesRows] = [
    await rowsFor(owner),
    await rowsFor(employee),
  ];
  for (const secret of ['"81.25"', '"0.03"', '"0.002"']) {
    expect(ownersRows).toContain(secret);
    expect(employeesRows).not.toContain(secret);
  }
});

it('gives the figures that the editor works out from the same lists', async () => {
  const { owner } = await server.newCart();
  const amount = fc
    .integer({ min: 1, max: 99_999 })
    .map((n) => toFixed(`${n}/100`, 2));
  const unit = fc.constantFrom('g', 'oz', 'lb', 'ml', 'fl_oz', 'gal', 'each');
  const portion = fc.record({ quantity: amount, unit });
  const recipe = fc.record({
    pack: fc.record({
      quantity: amount,
      unit: fc.constantFrom('lb', 'gal'),
      price: amount,
    }),
    yieldPercent: fc.integer({ min: 1, max: 100 }),
    inBatch: portion,
    ofBatch: portion,
    ofItem: portion,
    price: amount,
    pricing: fc.record({
      pricesIncludeTax: fc.boolean(),
      taxPercent: fc.nat(25),
      targetMarginPercent: fc.nat(99),
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      recipe,
      async ({ pack, yieldPercent, price, ...drawn }) => {
        const pricing = await owner.patch<any>('/business', drawn.pricing);
        const measures = { densityGPerMl: '1.031' };
        const item = await owner.post<any>('/inventory', {
          name: 'Item',
          unit: 'g',
          pack,
          yieldPercent,
          ...measures,
        });
        const inventoryItemId = item.id;
        const batch = await owner.post<any>('/batches', {
          name: 'Batch',
          yieldQuantity: 3,
          yieldUnit: 'l',
          lines: [{ inventoryItemId, ...drawn.inBatch }],
          ...measures,
        });
        const lines = [
          { inventoryItemId, ...drawn.ofItem },
          { batchId: batch.id, ...drawn.ofBatch },
        ];
        const typed = { name: '', price, lines };

        const saved = await owner.post<any>('/menu-items', {
          name: 'Drink',
          sizes: [typed],
        });

        const coster = new Coster({ ingredients: [item], batches: [batch] });
        expect(saved.sizes[0]).toMatchObject({
          ...costSize({ name: 'Drink' }, typed, coster, pricing),
        });
      },
    ),
    { numRuns: 20 },
  );
});
