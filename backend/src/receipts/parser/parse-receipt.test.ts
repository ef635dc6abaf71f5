import { sum, toDecimal } from '@coffee-cart/core/numbers';
import fc from 'fast-check';
import type { TextBox } from '../ocr/text-box';
import { parseReceipt } from './parse-receipt';

const HINTS = { today: '2026-06-15', monthFirst: true };

/** The boxes that a perfect reading of this print would give. Two spaces part two boxes. */
function boxesOf(print: string, slope = 0): TextBox[] {
  return print.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => {
      const x = (index + text.length / 2) * 12;
      const y = row * 28 + x * slope;
      return {
        text,
        x,
        y,
        width: text.length * 12,
        height: 24,
        slope,
        confidence: 1,
        alternatives: [],
      };
    }),
  );
}

function read(print: string | TextBox[], hints = HINTS) {
  const { lines, ...totals } = parseReceipt(
    typeof print === 'string' ? boxesOf(print) : print,
    hints,
  );
  return {
    ...totals,
    lines: lines.map(
      (line) =>
        `${line.description} | ${line.qty} × ${line.unitPrice} = ${line.lineTotal}`,
    ),
  };
}

const SUPERMARKET = `
        HILLSIDE MARKET
      Portland, OR 97205
WHOLE MILK GAL 007874235186 F    8.58 N
    2 @ 4.29
BANANAS 000000004011 KF
  2.31 lb @ 1 lb /0.58           1.34 N
LEMONS
  3 @ 2/1.00                     1.50 F
HALF AND HALF                    3.49 F
  Regular Price 3.99
  You saved 0.50
COUPON 05200                     1.00-
PAPER TOWELS                     6.99 T
                SUBTOTAL        20.90
         TAX 1   8.250 %         0.58
                   TOTAL        21.48
               CASH TEND        40.00
              CHANGE DUE        18.52
TOTAL SAVINGS                    1.50
06/03/26 07:12:44`;

describe('layouts', () => {
  test.each([0, 0.08, -0.15])(
    'a supermarket, photographed at a slope of %d',
    (slope) => {
      expect(read(boxesOf(SUPERMARKET, slope))).toEqual({
        date: '2026-06-03',
        subtotal: '20.9',
        tax: '0.58',
        total: '21.48',
        lines: [
          'WHOLE MILK GAL | 2 × 4.29 = 8.58',
          'BANANAS | 2.31 × 0.58 = 1.34',
          'LEMONS | 3 × 0.5 = 1.5',
          'HALF AND HALF | 1 × 3.49 = 3.49',
          'COUPON 05200 | 1 × -1 = -1',
          'PAPER TOWELS | 1 × 6.99 = 6.99',
        ],
      });
    },
  );

  test('a warehouse club: codes first, the count above, a rebate with no name', () => {
    expect(
      read(`
E   18600 OAT MILK 6PK      12.99
          3 @ 15.49
E  512515 ESPRESSO BEAN     46.47
  1089787 TRASH BAGS        19.99 A
   331222 /1089787           4.00-A
          SUBTOTAL          75.45
          TAX                1.44
     **** TOTAL             76.89
AMOUNT: $76.89
          VISA              76.89
A 9.0% TAX                   1.44
TOTAL TAX                    1.44
INSTANT SAVINGS          $   4.00`),
    ).toMatchObject({
      tax: '1.44',
      total: '76.89',
      lines: [
        'OAT MILK 6PK | 1 × 12.99 = 12.99',
        'ESPRESSO BEAN | 3 × 15.49 = 46.47',
        'TRASH BAGS | 1 × 19.99 = 19.99',
        expect.stringContaining('1 × -4 = -4'),
      ],
    });
  });

  test("a wholesaler's invoice, in columns", () => {
    expect(
      read(`
Invoice date: May 28, 2026                  Due date: 06/12/2026
Item      Description                Qty    Unit price     Amount
4410021   House blend 5 lb            20         62.50   1,250.00
7720113   Hot cups 12 oz            1000         0.085      85.00
7720550   Oat milk 12/32 oz            3         42.00     126.00
          Subtotal                                       1,461.00
          Delivery                                          15.00
          Sales tax 6%                                       5.10
          Invoice total                                  1,481.10
          Balance due                                    1,481.10`),
    ).toEqual({
      date: '2026-05-28',
      subtotal: '1461',
      tax: '5.1',
      total: '1481.1',
      lines: [
        'House blend 5 lb | 20 × 62.5 = 1250',
        'Hot cups 12 oz | 1000 × 0.085 = 85',
        'Oat milk 12/32 oz | 3 × 42 = 126',
      ],
    });
  });

  test('names under their figures, tax inside the prices, and rounding', () => {
    expect(
      read(`
Date: 04/05/2026
Code            Qty   Price   Amount
9556001           2    6.36    12.72 SR
CONDENSED MILK 500G
9556002           1    5.30     5.30 SR
BROWN SUGAR 1KG
Total excl. GST                17.00
GST 6%                          1.02
Total incl. GST                18.02
Rounding                       -0.02
TOTAL                          18.00
Cash                           50.00
Change                         32.00`),
    ).toMatchObject({
      date: '2026-05-04',
      tax: '1.02',
      total: '18',
      lines: [
        'CONDENSED MILK 500G | 2 × 6.36 = 12.72',
        'BROWN SUGAR 1KG | 1 × 5.3 = 5.3',
      ],
    });
  });

  test('decimal commas, a weighed line and a returned deposit', () => {
    expect(
      read(`
                             EUR
Vollmilch 1,09 x 6          6,54 A
Zitronen                    1,36 A
  0,456 kg x 2,99 EUR/kg
Leergut                    -0,75 B
SUMME EUR                   7,15
Geg. Bar                   10,00
Rückgeld                    2,85
MwSt 7%     7,38   0,52     7,90
02.06.2026 08:15`),
    ).toMatchObject({
      date: '2026-06-02',
      total: '7.15',
      lines: [
        'Vollmilch | 6 × 1.09 = 6.54',
        'Zitronen | 0.456 × 2.99 = 1.36',
        'Leergut | 1 × -0.75 = -0.75',
      ],
    });
  });

  test('a currency with no cents', () => {
    expect(
      read(`
2 Kopi Susu          50,000
1 Roti Bakar         18,000
Subtotal             68,000
Tax 10%               6,800
Total                74,800
Cash                100,000
Change               25,200`),
    ).toMatchObject({
      tax: '6800',
      total: '74800',
      lines: [
        'Kopi Susu | 2 × 25000 = 50000',
        'Roti Bakar | 1 × 18000 = 18000',
      ],
    });
  });

  test('a loyalty price under each line, and tax before the balance', () => {
    expect(
      read(`
     CREAM QT              4.99 F
SC   CARD SAVINGS     1.00
     VANILLA 4OZ           8.49 F
     Member Savings       -2.00
     NAPKINS               3.00 T
     TAX                   0.24
**** BALANCE              14.72
     DEBIT                14.72`),
    ).toMatchObject({
      total: '14.72',
      lines: [
        'CREAM QT | 1 × 4.99 = 4.99',
        'VANILLA 4OZ | 1 × 8.49 = 8.49',
        'Member Savings | 1 × -2 = -2',
        'NAPKINS | 1 × 3 = 3',
      ],
    });
  });
});

describe('arithmetic chooses between readings', () => {
  const lineTotals = (print: string | TextBox[]) =>
    read(print).lines.map((line) => line.split('= ')[1]);

  test('goods that are named like totals stay goods', () => {
    expect(
      lineTotals(`
TOTAL CLEAN SPRAY     4.00
GIFT BOX              2.50
CASH BOX             12.00
SUBTOTAL             18.50
TOTAL                18.50`),
    ).toEqual(['4', '2.5', '12']);
  });

  test('a name that blurs into "total" stays goods, with no sum to prove it', () => {
    expect(
      lineTotals(`
SCONE               3.00
PISTACHIO LATTE     3.00
MUFFIN              4.
TOTAL              10.25`),
    ).toEqual(['3', '3']);
  });

  test('sums by kind are not goods', () => {
    expect(
      lineTotals(`
SOUP          9.00
CIDER         6.50
SALAD        11.00
Food         20.00
Drink         6.50
Tax           2.12
Total        28.62`),
    ).toEqual(['9', '6.5', '11']);
  });

  test('a currency symbol read as a digit', () => {
    expect(
      lineTotals(`
MILK        $4.29
SUGAR       83.10
LIDS        $9.00
TOTAL      $16.39`),
    ).toEqual(['4.29', '3.1', '9']);
  });

  test.each([
    ['MDSE ST', 'TAX1', 'CASH'],
    ['SUBTOTAL', 'Tea', 'TOTAL'],
  ])('%s, %s and %s are the subtotal, the tax and the total', (...names) => {
    const [subtotal, tax, total] = names.map((name) => name.padEnd(11));
    expect(
      read(`
MILK        4.29
SUGAR       3.10
LIDS        9.00
${subtotal}16.39
${tax} 1.31
${total}17.70`),
    ).toMatchObject({
      subtotal: '16.39',
      tax: '1.31',
      total: '17.7',
      lines: { length: 3 },
    });
  });

  test.each([
    ['42.68', '4 × 2.68'],
    ['2.68 each', '4 × 2.68'],
    ['4 Stkx 2,68', '4 × 2.68'],
    ['1.341b@8.00/1b', '1.34 × 8'],
    ['2.69 each', '1 × 10.72'],
  ])('"%s" under 10.72 is %s', (detail, product) => {
    expect(
      read(`
GREEN TEA                 10.72
  ${detail}
TOTAL                     10.72`).lines,
    ).toEqual([`GREEN TEA | ${product} = 10.72`]);
  });

  test("a pack's size is not a count", () => {
    expect(
      read('CUPS X50       3.79\nLIDS X12       6.00\nTOTAL          9.79')
        .lines,
    ).toEqual(['CUPS X50 | 1 × 3.79 = 3.79', 'LIDS | 12 × 0.5 = 6']);
  });

  test('a running subtotal does not end the list', () => {
    expect(
      lineTotals(`
MILK          4.00
SUGAR         2.50
SUBTOTAL      6.50
LIDS          9.00
SUBTOTAL     15.50
TAX           0.72
TOTAL        16.22`),
    ).toEqual(['4', '2.5', '9']);
  });

  test("a doubtful digit gives way to the recogniser's second guess", () => {
    const boxes = boxesOf('MILK       4.29\nSUGAR      8.10\nTOTAL      7.39');
    boxes.find((box) => box.text === '8.10')!.alternatives = ['3.10'];
    expect(lineTotals(boxes)).toEqual(['4.29', '3.1']);
  });

  test('a misread total gives way to the sum and the payment', () => {
    const print = `
MILK         4.29
SUGAR        3.10
SUBTOTAL     7.39
TAX          0.61
T0TAL        3.00
VISA         8.00`;
    expect(read(print).total).toBe('8');
  });

  test('a misread @, a letter for a digit and a faded point', () => {
    expect(
      read(`
MILK            8.58
  204.29
SUGAR           3.1O
LIDS            9 00
TOTAL          20.68`).lines,
    ).toEqual([
      'MILK | 2 × 4.29 = 8.58',
      'SUGAR | 1 × 3.1 = 3.1',
      'LIDS | 1 × 9 = 9',
    ]);
  });

  test('lines that do not add up are left as printed, for the owner to check', () => {
    expect(
      read('MILK       4.29\nSUGAR      3.10\nTOTAL     11.00'),
    ).toMatchObject({
      total: '11',
      lines: ['MILK | 1 × 4.29 = 4.29', 'SUGAR | 1 × 3.1 = 3.1'],
    });
  });

  test('any plain list is read back whole', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 99_999 }), {
          minLength: 1,
          maxLength: 30,
        }),
        (cents) => {
          const prices = cents.map((amount) => (amount / 100).toFixed(2));
          const total = sum(prices);
          const row = (name: string, price: string) =>
            name.padEnd(20) + price.padStart(9);
          const print = [
            ...prices.map((price) => row('BEANS', price)),
            row('TOTAL', total.valueOf().toFixed(2)),
          ].join('\n');
          expect(read(print).total).toBe(toDecimal(total));
          expect(lineTotals(print)).toEqual(prices.map(toDecimal));
        },
      ),
      { numRuns: 40 },
    );
  });

  test('a page with no prices gives nothing', () => {
    const nothing = {
      date: null,
      subtotal: null,
      tax: null,
      total: null,
      lines: [],
    };
    expect(read('Opening hours\nMon to Fri')).toEqual(nothing);
    expect(read([])).toEqual(nothing);
  });
});

test.each([
  ['03/04/2026', true, '2026-03-04'],
  ['03/04/2026', false, '2026-04-03'],
  ['31/12/25 18:02', true, '2025-12-31'],
  ['01/12/2026', false, '2026-01-12'],
  ['2026-05-09 10:00', true, '2026-05-09'],
  ["Jun02'26 05:36P", false, '2026-06-02'],
  ['Jun0226 05:36P', false, '2026-06-02'],
  ['002105/10/2026', true, '2026-05-10'],
  ['DATE 04722/2026', true, '2026-04-22'],
  ['4-Feb-2026', true, '2026-02-04'],
  ['Offer valid until 06/01/2026', true, null],
  ['03/04/2026 09:10 EXPIRES 06/01/26', true, '2026-03-04'],
  ['Due 06/01/2026  Invoice date 05/02/2026', true, '2026-05-02'],
  ['070ct2025', true, '2025-10-07'],
  ['EARL GREY 20CT  10.79', true, null],
  ['02/30/2026', true, null],
])('the date in "%s" (month first: %s) is %s', (print, monthFirst, date) => {
  expect(read(print, { ...HINTS, monthFirst }).date).toBe(date);
});

describe('orders and invoices', () => {
  test('a column of unit prices is multiplied out, and a long name is joined', () => {
    expect(
      read(`
Items Ordered                                  Price
2 of: Vanilla Syrup, 750 ml Bottle with       $18.99
Pump
Sold by: Barista Goods
1 of: Paper Hot Cups                          $24.99
Payment Method:         Item(s) Subtotal:     $62.97
Visa ending in 4417     Shipping:              $5.99
                        Estimated tax:         $5.69
                        Grand Total:          $74.65`),
    ).toMatchObject({
      subtotal: '62.97',
      tax: '5.69',
      total: '74.65',
      lines: [
        'Vanilla Syrup, 750 ml Bottle with Pump | 2 × 18.99 = 37.98',
        'Paper Hot Cups | 1 × 24.99 = 24.99',
      ],
    });
  });

  test('codes and units are left out of names, and totals may stand side by side', () => {
    expect(
      read(`
ORDERED  U/M  ITEM      DESCRIPTION        PRICE  EXTENDED
  5,000  EA   S-20105   Hot cups           0.042    210.00
      1  EA   S-1       Delivery charge    7.50       7.50
      SUB-TOTAL         SALES TAX               AMOUNT DUE
         217.50             17.40                   234.90`),
    ).toMatchObject({
      subtotal: '217.5',
      tax: '17.4',
      total: '234.9',
      lines: [
        'Hot cups | 5000 × 0.042 = 210',
        'S-1 Delivery charge | 1 × 7.5 = 7.5',
      ],
    });
  });

  test('goods stay goods whatever their tax column says', () => {
    expect(
      read(`
Description     Quantity   Price        Tax     Amount
House blend         5.00   15.58     No VAT      77.90
Lids                3.00    9.98    VAT 20%      29.94
Oat milk                           GST free      12.00
                                   Subtotal     119.84
                                   TAXTOTAL       5.99
                                      Total     125.83`),
    ).toMatchObject({
      tax: '5.99',
      total: '125.83',
      lines: [
        'House blend | 5 × 15.58 = 77.9',
        'Lids | 3 × 9.98 = 29.94',
        'Oat milk | 1 × 12 = 12',
      ],
    });
  });

  test('a name is found above a code and captioned figures', () => {
    expect(
      read(`
Chai Concentrate
Item #: 544CHAI64
Qty: 2      Price: $29.99 each     $59.98
            Subtotal:              $59.98
            State 6%                $3.60
            County 2%               $1.20
            Total:                 $64.78`),
    ).toMatchObject({
      tax: '4.8',
      lines: ['Chai Concentrate | 2 × 29.99 = 59.98'],
    });
  });

  test('a total in unknown words is found by the sum, and tax in a table of rates', () => {
    expect(
      read(`
Maito                        10,50
Kahvi                        24,00
Sokeri                        2,10
Maksettava                   36,60
Kortti                       36,60
5%       12,00     0,60      12,60
20%      20,00     4,00      24,00`),
    ).toMatchObject({ total: '36.6', tax: '4.6', lines: { length: 3 } });
  });

  test('fuel has its litres above and their price below', () => {
    expect(
      read(`
10.00 litre Pump 2
Diesel                 15.90
1.590 /litre
Total                  15.90`).lines,
    ).toEqual(['Diesel | 10 × 1.59 = 15.9']);
  });
});
