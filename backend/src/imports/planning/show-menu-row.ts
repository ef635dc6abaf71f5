import { servingName } from '@coffee-cart/core/costing';
import { formatMoney } from '@coffee-cart/core/numbers';
import { formatAmount } from '@coffee-cart/core/units';
import type { LineReader } from './recipe-lines';
import type { MenuRow } from './recipe-rows';
import { inOneLine, stated } from './report';

/** A row's values are those of a `POST` with this one line. */
export function showRow(
  row: MenuRow,
  reader: LineReader,
  currency: string,
): void {
  const {
    name = '',
    size,
    category,
    price,
    ingredient,
    batchYield,
    method,
    targetMarginPercent,
    upcharge,
    replaces,
  } = row.fields;
  const { quantity: amount, unit = amount?.unit } = row.fields;
  const line = reader.lineOf(row);
  row.show(
    servingName(name, size ?? ''),
    inOneLine([
      line ? reader.describe(line) : ingredient,
      replaces && `in place of ${replaces}`,
      upcharge && `adds ${formatMoney(upcharge, currency)}`,
      price && `sells for ${formatMoney(price, currency)}`,
      batchYield?.unit &&
        `batch of ${formatAmount(batchYield.quantity, batchYield.unit)}`,
    ]),
    stated({
      name,
      size,
      category,
      price,
      method,
      targetMarginPercent,
      upcharge,
      yieldQuantity: batchYield?.quantity,
      yieldUnit: batchYield?.unit,
      lines: ingredient
        ? [{ name: ingredient, quantity: amount?.quantity, unit, ...line }]
        : [],
    }),
  );
}
