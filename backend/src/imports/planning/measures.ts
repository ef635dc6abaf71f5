import { MOST_UNIT_SIZES } from '@coffee-cart/core/contracts/inventory';
import type { Decimal } from '@coffee-cart/core/numbers';
import {
  conversion,
  unitLabel,
  findRedundantSize,
  ownUnits,
  STANDARD_UNITS,
  unitLabelFor,
  type Measures,
  type Unit,
  type UnitSize,
} from '@coffee-cart/core/units';
import type { RowReport } from './report';

interface MeasureFields {
  densityGPerMl?: Decimal;
  unitSizes?: UnitSize[];
}

/** `pumps` is the item's own `pump`, and the other way round. */
export function asOwnUnit(unit: Unit, item: Measures & { unit: Unit }): Unit {
  if (STANDARD_UNITS.has(unit)) return unit;
  const own = ownUnits(item);
  const plural = (word: Unit): string => unitLabelFor('2', word);
  return own.includes(unit)
    ? unit
    : (own.find((name) => plural(name) === plural(unit)) ?? unit);
}

/** A file adds and corrects sizes but removes none, since recipes use them. */
export function mergeMeasures<Fields extends MeasureFields>(
  row: RowReport<Fields>,
  current: Measures = {},
  { densityGPerMl, unitSizes: added = [] }: MeasureFields = row.fields,
): { densityGPerMl: Decimal | null; unitSizes: UnitSize[] } {
  const sizes = [...(current.unitSizes ?? [])];
  for (const size of added) {
    const known = sizes.findIndex(({ name }) => name === size.name);
    sizes[known < 0 ? sizes.length : known] = size;
  }
  const measures = {
    densityGPerMl: densityGPerMl ?? current.densityGPerMl ?? null,
    unitSizes: sizes,
  };
  if (sizes.length > MOST_UNIT_SIZES) {
    row.fail('unitSizes', `Use at most ${MOST_UNIT_SIZES} sizes.`);
  } else if (densityGPerMl || added.length > 0) {
    const problem =
      findRedundantSize(measures)?.message ?? lostConversion(current, measures);
    if (problem) row.fail('unitSizes', problem);
  }
  return measures;
}

function lostConversion(before: Measures, after: Measures): string | undefined {
  const lost = before.unitSizes?.find(
    ({ name, unit }) => conversion(name, unit, after).missing,
  );
  return (
    lost &&
    `Recipes may rely on a ${lost.name} being in ${unitLabel(lost.unit)}. Change that in the app.`
  );
}
