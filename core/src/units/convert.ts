import { exact, ONE, type Decimal, type Exact } from '../numbers';
import { STANDARD_UNITS, type Unit } from './catalog';

/** One `name` holds `quantity` of `unit`: a pump is 7.5 ml. */
export interface UnitSize {
  name: Unit;
  quantity: Decimal;
  unit: Unit;
}

/** What is known about measuring one item. */
export interface Measures {
  densityGPerMl?: Decimal | null;
  unitSizes?: readonly UnitSize[];
}

export type Conversion =
  | { factor: Exact; missing?: never }
  | { factor?: never; missing: 'density' }
  | { factor?: never; missing: 'size'; unit: Unit };

/** Standard units of one dimension share a base; an own unit is its own. */
function baseOf(unit: Unit): { base: string; size: Exact } {
  const standard = STANDARD_UNITS.get(unit);
  return standard
    ? { base: standard.dimension, size: standard.size }
    : { base: `own ${unit}`, size: ONE };
}

/** Every base that `unit` converts to, with how much of it one `unit` is. */
function reachFrom(unit: Unit, measures: Measures): Map<string, Exact> {
  const sizes = [...(measures.unitSizes ?? [])];
  if (measures.densityGPerMl) {
    sizes.push({ name: 'ml', quantity: measures.densityGPerMl, unit: 'g' });
  }
  const start = baseOf(unit);
  const reached = new Map([[start.base, start.size]]);
  for (const [base, amount] of reached) {
    for (const size of sizes) {
      const outer = baseOf(size.name);
      const inner = baseOf(size.unit);
      const ratio = exact(size.quantity).mul(inner.size).div(outer.size);
      if (outer.base === base && !reached.has(inner.base)) {
        reached.set(inner.base, amount.mul(ratio));
      } else if (inner.base === base && !reached.has(outer.base)) {
        reached.set(outer.base, amount.div(ratio));
      }
    }
  }
  return reached;
}

const isMeasured = (reached: Map<string, Exact>): boolean =>
  reached.has('weight') || reached.has('volume');

/**
 * How many `to` one `from` is. Weight and volume convert only through a
 * density, and a count only through a stated size: never one for one.
 */
export function conversion(
  from: Unit,
  to: Unit,
  measures: Measures = {},
): Conversion {
  if (from === to) return { factor: ONE };
  const reached = reachFrom(from, measures);
  const target = baseOf(to);
  const amount = reached.get(target.base);
  if (amount) return { factor: amount.div(target.size) };
  if (!isMeasured(reached)) return { missing: 'size', unit: from };
  return isMeasured(reachFrom(to, measures))
    ? { missing: 'density' }
    : { missing: 'size', unit: to };
}
