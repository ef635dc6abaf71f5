import fc from 'fast-check';
import {
  exact,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatUnitCost,
  readNumber,
  toDecimal,
  toFixed,
  toTyped,
} from '.';

describe('readNumber', () => {
  it.each([
    ['27,83', '27.83'],
    ['8,975.00', '8975'],
    ['1.299,00', '1299'],
    ['$4.50', '4.5'],
    ['4,50 €', '4.5'],
    ['USD 12', '12'],
    ['-$3', '-3'],
    ['(3.10)', '-3.1'],
    ['−2', '-2'],
    ['1 299,5', '1299.5'],
    ["1'299.50", '1299.5'],
    ['1,29,900', '129900'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['100', '100'],
    ['1/3', '0.333333333333'],
    ['1 1/2', '1.5'],
    ['1½', '1.5'],
  ])('reads %s as %s', (typed, value) => {
    expect(readNumber(typed)).toMatchObject({ kind: 'number', value });
  });

  it('asks about 1,299 unless it is told the decimal mark', () => {
    expect(readNumber('1,299')).toEqual({
      kind: 'ambiguous',
      withPoint: '1299',
      withComma: '1.299',
    });
    expect(readNumber('1,299', '.')).toMatchObject({ value: '1299' });
    expect(readNumber('1,299', ',')).toMatchObject({ value: '1.299' });
  });

  it.each(['', '  ', 'N/A', '—'])('takes "%s" for no number', (typed) => {
    expect(readNumber(typed)).toEqual({ kind: 'empty' });
  });

  it.each(['abc', '1.2.3', '1/0', '12 34', '1e5', '.', '$', '4..5', '--3'])(
    'refuses %s',
    (typed) => expect(readNumber(typed)).toEqual({ kind: 'invalid' }),
  );

  it('changes nothing when a shown value is saved again', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom(1, 3, 100, 1000),
        fc.constantFrom('.', ','),
        (top, bottom, mark) => {
          const value = toDecimal(exact(`${top}/${bottom}`));
          expect(readNumber(toTyped(value, mark), mark)).toMatchObject({
            value,
          });
        },
      ),
    );
  });
});

describe('display', () => {
  it('rounds half away from zero, exactly', () => {
    expect(toFixed('0.565', 2)).toBe('0.57');
    expect(toFixed('1.005', 2)).toBe('1.01');
    expect(toFixed('-0.565', 2)).toBe('-0.57');
    expect(toFixed('-0.001', 2)).toBe('0.00');
  });

  it("uses the currency's own digits", () => {
    expect(formatMoney('1299.5', 'USD')).toBe('$1,299.50');
    expect(formatMoney('1299.5', 'JPY')).toBe('¥1,300');
    expect(formatMoney(null, 'USD')).toBe('—');
  });

  it('keeps small figures meaningful', () => {
    expect(formatUnitCost('0.0011333', 'USD')).toBe('$0.00113');
    expect(formatUnitCost('12.5', 'USD')).toBe('$12.50');
    expect(formatQuantity('7570.823568')).toBe('7,570.82');
    expect(formatQuantity('0.004')).toBe('0.004');
    expect(formatPercent('-88')).toBe('−88.0%');
  });
});
