import {
  MOST_DENSITY,
  UNIT_NAME_LENGTH,
  type Pack,
} from '@coffee-cart/core/contracts/inventory';
import { readUnit, type UnitSize } from '@coffee-cart/core/units';
import { field, Problem, type FieldOptions } from '../../common/field';
import { Amount, Integer } from '../../common/fields';

/** A standard unit in any usual spelling, read as its code, or an own unit. */
export function UnitName(options: FieldOptions = {}): PropertyDecorator {
  const schema = { type: String, maxLength: UNIT_NAME_LENGTH, example: 'g' };
  return field(schema, options, (raw) => {
    const unit = typeof raw === 'string' ? readUnit(raw) : '';
    if (unit === '' || /[\p{Cc}\p{Cs}]/u.test(unit)) {
      return new Problem('Must be a unit, such as g, ml or bag.');
    }
    return unit.length > UNIT_NAME_LENGTH
      ? new Problem(`At most ${UNIT_NAME_LENGTH} characters.`)
      : unit;
  });
}

/** Grams per millilitre. */
export function Density(): PropertyDecorator {
  return Amount({ nullable: true, positive: true, max: MOST_DENSITY });
}

export class PackDto implements Pack {
  @Amount({ positive: true }) quantity!: string;
  @UnitName() unit!: string;
  @Amount() price!: string;
  @Integer({ optional: true, min: 1, max: 1_000_000 }) count?: number;
}

export class UnitSizeDto implements UnitSize {
  @UnitName() name!: string;
  @Amount({ positive: true }) quantity!: string;
  @UnitName() unit!: string;
}
