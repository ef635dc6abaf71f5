import { exact, type Exact } from '../numbers';

/** One of `STANDARD_UNITS`, or any other word: a unit of one item's own. */
export type Unit = string;

export type Dimension = 'weight' | 'volume' | 'count';

export interface StandardUnit {
  label: string;
  dimension: Dimension;
  /** In grams, millilitres or pieces. */
  size: Exact;
}

const POUND = exact('453.59237');
const GALLON = exact('3785.411784');
const IMPERIAL_GALLON = exact('4546.09');
const FLUID_OUNCE = GALLON.div(128);

const weight = (label: string, size: Exact): StandardUnit => ({
  label,
  dimension: 'weight',
  size,
});
const volume = (label: string, size: Exact): StandardUnit => ({
  label,
  dimension: 'volume',
  size,
});

export const STANDARD_UNITS: ReadonlyMap<Unit, StandardUnit> = new Map([
  ['g', weight('g', exact('1'))],
  ['kg', weight('kg', exact('1000'))],
  ['oz', weight('oz', POUND.div(16))],
  ['lb', weight('lb', POUND)],
  ['ml', volume('ml', exact('1'))],
  ['l', volume('L', exact('1000'))],
  ['tsp', volume('tsp', FLUID_OUNCE.div(6))],
  ['tbsp', volume('tbsp', FLUID_OUNCE.div(2))],
  ['fl_oz', volume('fl oz', FLUID_OUNCE)],
  ['cup', volume('cup', FLUID_OUNCE.mul(8))],
  ['pt', volume('pt', GALLON.div(8))],
  ['qt', volume('qt', GALLON.div(4))],
  ['gal', volume('gal', GALLON)],
  ['imp_fl_oz', volume('imp fl oz', IMPERIAL_GALLON.div(160))],
  ['imp_pt', volume('imp pt', IMPERIAL_GALLON.div(8))],
  ['imp_gal', volume('imp gal', IMPERIAL_GALLON)],
  ['each', { label: 'each', dimension: 'count', size: exact('1') }],
]);

export function unitLabel(unit: Unit): string {
  return STANDARD_UNITS.get(unit)?.label ?? unit;
}
