import type {
  ImportChoices,
  ImportKind,
} from '@coffee-cart/core/contracts/imports';
import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { LAYOUTS } from '../columns';
import { figure, writeCsv } from '../exporting/csv';
import { readTable } from './table';
import { tidyLine } from './texts';

const read = (
  kind: ImportKind,
  file: string | Buffer,
  choices: ImportChoices = {},
) => readTable(LAYOUTS[kind], Buffer.from(file), choices);

const fieldsOf = async (...args: Parameters<typeof read>) => {
  const { rows } = await read(...args);
  expect(rows.flatMap(({ errors }) => errors)).toEqual([]);
  return rows.map(({ fields }) => fields);
};

function workbook(sheets: Record<string, unknown[][]>): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer' });
}

/** Reads one column: each cell's value, or its error. */
async function column(
  kind: ImportKind,
  header: string,
  cells: string[],
  answer?: string,
) {
  const file = [`Name\t${header}`, ...cells.map((cell) => `x\t${cell}`)].join(
    '\n',
  );
  const answers = answer
    ? { 'column-1': answer, 'period-1': answer }
    : undefined;
  const { rows, columns, questions } = await read(kind, file, { answers });
  const values = rows.map(
    ({ fields, errors }) => errors[0]?.message ?? fields[columns[1].field!],
  );
  return { values, questions };
}

describe('files as people save them', () => {
  const lines = [
    'Name,Serial number,Purchase date,Purchase price,Notes',
    'Café crème machine,00123,2023-12-31,1299.50,"Left, at the back"',
    'Fridge,,2024-03-04,27.83,',
  ];
  const clean = lines.join('\n');
  const expected = [
    {
      name: 'Café crème machine',
      serial: '00123',
      purchaseDate: '2023-12-31',
      purchasePrice: '1299.5',
      notes: 'Left, at the back',
    },
    { name: 'Fridge', purchaseDate: '2024-03-04', purchasePrice: '27.83' },
  ];
  const tabbed = clean.replace(/,(?! )/g, '\t');

  test.each<[string, string | Buffer]>([
    ['clean', clean],
    ['a byte-order mark and Windows line ends', `\uFEFF${lines.join('\r\n')}`],
    ['old Mac line ends', lines.join('\r')],
    ['mixed line ends', `${lines[0]}\r\n${lines[1]}\n${lines[2]}\r`],
    ['Windows-1252', iconv.encode(clean, 'win1252')],
    ['Mac Roman', iconv.encode(lines.join('\r'), 'macintosh')],
    ['UTF-16 with tabs', iconv.encode(tabbed, 'utf16le', { addBOM: true })],
    ['accents as separate characters', clean.normalize('NFD')],
    ['a space after each comma', clean.replace(/,(?! )/g, ', ')],
    [
      'a title and empty rows',
      `Our machines, 2026\n\n${lines.join('\n\n,,,,\n')}`,
    ],
    [
      'a repeated header and a total',
      [lines[0], lines[1], lines[0], lines[2], 'Total,,,1327.33,'].join('\n'),
    ],
    [
      'semicolons, decimal commas, currency signs and other words',
      'sep=;\nASSET_NAME;S/N;Date bought;Cost (€);Comments\nCafé crème machine;00123;31.12.2023;1.299,50 €;Left, at the back\nFridge;N/A;04.03.2024;€27,83;',
    ],
  ])('%s', async (_, file) => {
    expect(await fieldsOf('equipment', file)).toEqual(expected);
  });

  test('a workbook: the fitting sheet is chosen, and its cells keep their types', async () => {
    const day = (serial: number) => ({ t: 'n', v: serial, z: 'd/m/yy' });
    const file = workbook({
      Staff: [
        ['Name', 'Phone'],
        ['Sam', '555'],
      ],
      List: [
        ['Our machines'],
        lines[0].split(','),
        [
          'Café crème machine',
          { t: 'n', v: 123, z: '00000' },
          day(45291),
          1299.5,
          'Left, at the back',
        ],
        ['Fridge', null, day(45355), 27.830000000000002],
      ],
    });
    expect(await fieldsOf('equipment', file)).toEqual(expected);
    expect(await read('equipment', file)).toMatchObject({
      sheets: ['Staff', 'List'],
      sheet: 'List',
      headerRow: 2,
    });
    expect(await fieldsOf('equipment', file, { sheet: 'Staff' })).toEqual([
      { name: 'Sam' },
    ]);
  });

  test('a formula gives its result, and one without is a problem', async () => {
    const file = workbook({
      List: [
        ['Name', 'Price', 'Unused'],
        ['Jug', { t: 'n', v: 4, f: '2*2' }, { t: 'e', v: 0x07 }],
        ['Mug', { t: 'e', v: 0x2a, f: 'NA()' }],
        [{ t: 'e', v: 0x07, f: '1/0' }, 1],
        ['Cup', { t: 'n', f: '2*2' }],
      ],
    });
    const problem = (column: string, text: string) => ({
      errors: [{ column, message: expect.stringContaining(text) }],
    });
    expect((await read('equipment', file)).rows).toMatchObject([
      { fields: { purchasePrice: '4' }, errors: [] },
      { row: 3, ...problem('Price', '#N/A') },
      { row: 4, ...problem('Name', '#DIV/0!') },
      { row: 5, ...problem('Price', 'no result') },
    ]);
  });

  test('an older encoding is shown, and can be corrected', async () => {
    const file = iconv.encode('Name\nŁyżka', 'win1250');
    const [question] = (await read('equipment', file)).questions;
    expect(question.options).toContainEqual({
      value: 'Windows-1250',
      label: 'Łyżka (Windows-1250)',
    });
    const answers = { encoding: 'Windows-1250' };
    expect(await fieldsOf('equipment', file, { answers })).toEqual([
      { name: 'Łyżka' },
    ]);
    expect((await read('equipment', 'Name\nJug')).questions).toEqual([]);
  });

  test('an accent far into a long file is still read as UTF-8', async () => {
    const file = `Name\n${'A plain milk jug of steel\n'.repeat(15_000)}Crème`;
    expect((await fieldsOf('equipment', file)).at(-1)).toEqual({
      name: 'Crème',
    });
  });

  test('a problem names its row as the spreadsheet numbers it', async () => {
    const { rows } = await read(
      'equipment',
      'Title\n\nName,Price\n"Two\nlines",1\n\nJug,cheap\nMug,4,50',
    );
    expect(rows.slice(1)).toMatchObject([
      {
        row: 6,
        errors: [{ column: 'Price', message: '“cheap” is not a number.' }],
      },
      {
        row: 7,
        errors: [{ column: null, message: expect.stringContaining('3 cells') }],
      },
    ]);
  });

  test('columns can be corrected', async () => {
    const columns = { 0: 'name', 1: null, 2: 'currentValue' };
    expect(
      await fieldsOf('equipment', 'Gerät,Price,Wert\nMühle,5,900', { columns }),
    ).toEqual([{ name: 'Mühle', currentValue: '900' }]);
  });
});

describe('numbers', () => {
  test('spellings that prove themselves', async () => {
    const cells = [
      '27,83',
      '8,975.00',
      '1.299,00',
      '$4.50',
      '1/3',
      '1 1/2',
      '1.2E+03',
      'N/A',
    ];
    const { values, questions } = await column('equipment', 'Price', cells);
    expect(values).toEqual([
      '27.83',
      '8975',
      '1299',
      '4.5',
      '0.333333333333',
      '1.5',
      '1200',
      undefined,
    ]);
    expect(questions).toEqual([]);
  });

  test('the rest of the column decides 1,299', async () => {
    expect(
      (await column('equipment', 'Price', ['1,299', '4.50'])).values[0],
    ).toBe('1299');
    expect(
      (await column('equipment', 'Price', ['1,299', '4,50'])).values[0],
    ).toBe('1.299');
  });

  test.each([[['1,299', '12']], [['1,299', '4.50', '4,50']]])(
    '%j is asked about',
    async (cells) => {
      const { values, questions } = await column('equipment', 'Price', cells);
      expect(values[0]).toMatch(/could be 1299 .* or 1.299/);
      expect(questions).toMatchObject([{ id: 'column-1', answer: null }]);
      expect((await column('equipment', 'Price', cells, '.')).values[0]).toBe(
        '1299',
      );
    },
  );

  test('out of range is an error, and rules a reading out', async () => {
    expect(
      (await column('equipment', 'Price', ['-5', '1e12', '#REF!'])).values,
    ).toEqual([
      'Must be 0 or more.',
      'Must be 1000000000 or less.',
      expect.stringContaining('no result (#REF!)'),
    ]);
    expect((await column('inventory', 'Density', ['1.031'])).values).toEqual([
      '1.031',
    ]);
    expect(
      (await column('inventory', 'Yield', ['75%', '0.75', '75'])).values,
    ).toEqual(['75', '75', '75']);
  });

  test('a serial number that a spreadsheet has shortened is refused', async () => {
    expect(
      (await column('equipment', 'Serial', ['1.23457E+11'])).values[0],
    ).toMatch(/shortened/);
  });
});

describe('dates', () => {
  test('other spellings', async () => {
    const cells = [
      '31/12/2023',
      '31.12.23',
      '2023/12/31',
      '31-Dec-23',
      'December 31st, 2023',
      'Sun, 31 Dec 2023',
      '2023-12-31T23:30:00Z',
      '20231231',
      '45291',
    ];
    const { values } = await column('equipment', 'Bought', [...cells, 'N/A']);
    expect(values).toEqual([...cells.map(() => '2023-12-31'), undefined]);
  });

  test('a column of only 03/04/2024 is asked about', async () => {
    const { questions } = await column('equipment', 'Bought', ['03/04/2024']);
    expect(questions[0].options.map(({ label }) => label)).toEqual([
      '3 April 2024',
      '4 March 2024',
    ]);
    expect(
      (await column('equipment', 'Bought', ['03/04/2024'], 'day-first')).values,
    ).toEqual(['2024-04-03']);
    expect(
      (await column('equipment', 'Bought', ['03/04/2024', '1/23/23'])).values,
    ).toEqual(['2024-03-04', '2023-01-23']);
  });

  test.each(['0', '2023', '31/02/2023', 'soon', 'March 2023'])(
    '%s is never some date',
    async (cell) => {
      expect((await column('equipment', 'Bought', [cell])).values[0]).toMatch(
        /is not a date/,
      );
    },
  );

  test('a warranty is a date, a length or for life; a bare length is asked about', async () => {
    const cells = ['2027-01-31', '3 years', '18 months', 'Lifetime', '2'];
    expect(
      (await column('equipment', 'Warranty', cells)).questions,
    ).toHaveLength(1);
    expect(
      (await column('equipment', 'Warranty', cells, 'years')).values,
    ).toEqual(['2027-01-31', 36, 18, 'lifetime', 24]);
    expect(
      (await column('equipment', 'Useful life (years)', ['2.5'])).values,
    ).toEqual([30]);
  });
});

describe('amounts', () => {
  test('units in cells and headers', async () => {
    expect(
      (
        await column('inventory', 'Unit', [
          'grams',
          'Kg',
          'Pc',
          'fl. oz',
          'Carton',
        ])
      ).values,
    ).toEqual(['g', 'kg', 'each', 'fl_oz', 'carton']);
    expect(
      (
        await column('inventory', 'Weight (kg)', [
          '2',
          '500g',
          '5 lb bag',
          '12 × 32 fl oz',
          '1/2 gal',
          'Case of 500',
          '50/sleeve',
        ])
      ).values,
    ).toEqual([
      { quantity: '2', unit: 'kg' },
      { quantity: '500', unit: 'g' },
      { quantity: '5', unit: 'lb' },
      { quantity: '32', unit: 'fl_oz', count: 12 },
      { quantity: '0.5', unit: 'gal' },
      { quantity: '500', unit: 'each' },
      { quantity: '50', unit: 'each' },
    ]);
  });

  test('words after a unit do not become a unit', async () => {
    const cells = ['750 ml or so', '2 fl oz each time', '24 small cookies'];
    expect((await column('menu', 'Batch yield', cells)).values).toEqual([
      expect.stringContaining('words after its unit'),
      expect.stringContaining('words after its unit'),
      { quantity: '24', unit: 'small cookies' },
    ]);
  });

  test("a wholesaler's 12/32 oz is not read as a fraction", async () => {
    expect((await column('inventory', 'Size', ['12/32 OZ'])).values[0]).toMatch(
      /12 x 32 OZ/,
    );
  });

  test('a plain quantity beside a plain price is asked about', async () => {
    const file = 'Item,Qty,Unit,Price\nBeans,5,lb,62.50';
    expect((await read('inventory', file)).questions).toMatchObject([
      { id: 'quantity', answer: null },
    ]);
    expect(
      await fieldsOf('inventory', file, { answers: { quantity: 'pack' } }),
    ).toMatchObject([{ packSize: { quantity: '5' }, packPrice: '62.5' }]);
    expect(
      await fieldsOf('inventory', file, { answers: { quantity: 'stock' } }),
    ).toMatchObject([{ quantity: { quantity: '5' }, unitCost: '62.5' }]);
  });
});

describe('refusals', () => {
  test.each<[string, string | Buffer, RegExp]>([
    ['an empty file', '', /is empty/],
    ['blank lines', '\n\n  \n', /is empty/],
    [
      'a picture',
      Buffer.from('89504e470d0a1a0a0000000d49484452000000010000', 'hex'),
      /not a CSV/,
    ],
    [
      'another kind of zip',
      Buffer.from(zipSync({ 'a.txt': strToU8('a') })),
      /not a CSV/,
    ],
    [
      'an open quote',
      'Name,Price\nJug,1\n"Mug,2\nCup,3',
      /Row 3 has a quotation mark/,
    ],
    ['20,001 rows', `Name\n${'Jug\n'.repeat(20_001)}`, /more than 20,000 rows/],
    ['201 columns', `Name${',x'.repeat(200)}\nJug`, /more than 200 columns/],
  ])('%s', async (_, file, message) => {
    await expect(read('equipment', file)).rejects.toThrow(message);
  });

  test('a workbook with too many rows, before it is parsed', async () => {
    const rows = '<row><c><v>1</v></c></row>'.repeat(30_000);
    const file = zipSync({ 'xl/worksheets/sheet1.xml': strToU8(rows) });
    await expect(read('equipment', Buffer.from(file))).rejects.toThrow(
      /more than 20,000 rows/,
    );
  });

  test('a workbook that is huge once unpacked', async () => {
    const file = zipSync(
      { 'xl/sheet1.xml': new Uint8Array(61 * 2 ** 20) },
      { level: 1 },
    );
    await expect(read('equipment', Buffer.from(file))).rejects.toThrow(
      /once unpacked/,
    );
  });
});

test('what is written reads back, and no text becomes a formula', async () => {
  const name = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;| aé1`), minLength: 1 })
    .map(tidyLine)
    .filter(Boolean);
  const price = fc
    .nat(99_999_999)
    .map((thousandths) => String(thousandths / 1000));
  await fc.assert(
    fc.asyncProperty(name, price, async (name, purchasePrice) => {
      const file = writeCsv([
        ['Name', 'Price'],
        [name, figure(purchasePrice)],
      ]);
      expect(file).not.toMatch(/\n"?[=+\-@]/);
      expect(await fieldsOf('equipment', file)).toEqual([
        { name, purchasePrice },
      ]);
    }),
  );
});
