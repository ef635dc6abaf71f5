import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import {
  describeMissing,
  unitLabel,
  type MissingMeasure,
  type Unit,
} from '@coffee-cart/core/units';
import { AppError } from '../common/errors';

export class UnitNotConvertibleError extends AppError {
  constructor(
    item: Pick<Ingredient, 'name'>,
    [from, to]: [Unit, Unit],
    gap: MissingMeasure,
  ) {
    const message = `Converting ${item.name} from ${unitLabel(from)} to ${unitLabel(to)} needs ${describeMissing(gap)}.`;
    super(409, 'unit_not_convertible', message, { fields: { unit: message } });
  }
}

export class PriceFromReceiptError extends AppError {
  constructor() {
    const message = 'This price comes from a receipt. Change the receipt.';
    super(409, 'price_from_receipt', message);
  }
}
