import type { Ingredient } from '../contracts/inventory';
import type { CostProblem, Line, Source } from '../contracts/menu';
import { ZERO, type Decimal, type Exact } from '../numbers';
import { conversion, type Measures, type Unit } from '../units';
import {
  byId,
  sourceId,
  sourceOf,
  type BatchRecipe,
  type Pantry,
} from './book';
import { walkBatches } from './nesting';
import { HUNDRED, over, plus, times, unreduced } from './unreduced';

export interface Cost {
  /** Null when anything in it is unknown: never a sum of the known parts. */
  total: Exact | null;
  /** The part of the total that is packaging. */
  packaging: Exact;
  problems: readonly CostProblem[];
}

/** An item or a batch, as a line sees it. */
export interface Measurable extends Measures {
  name: string;
  unit: Unit;
}

export function measuresOf({
  name,
  yieldUnit,
  densityGPerMl,
  unitSizes,
}: BatchRecipe): Measurable {
  return { name, unit: yieldUnit, densityGPerMl, unitSizes };
}

const NO_PROBLEMS: readonly CostProblem[] = [];

const unknown = (...problems: CostProblem[]): Cost => ({
  total: null,
  packaging: ZERO,
  problems,
});

function scale(cost: Cost, factor: Decimal | Exact): Cost {
  if (!cost.total) return cost;
  return {
    total: times(cost.total, factor),
    packaging: cost.packaging === ZERO ? ZERO : times(cost.packaging, factor),
    problems: NO_PROBLEMS,
  };
}

/** Keeps the numbers from growing with every level of nesting. */
function inLowestTerms(cost: Cost): Cost {
  return {
    ...cost,
    total: cost.total && cost.total.clone(),
    packaging: cost.packaging === ZERO ? ZERO : cost.packaging.clone(),
  };
}

/** Adds costs up, naming each problem once. */
export function addCosts(costs: readonly Cost[]): Cost {
  let total = ZERO;
  let packaging = ZERO;
  const problems = new Map<string, CostProblem>();
  for (const cost of costs) {
    if (cost.total) total = plus(total, cost.total);
    if (cost.packaging !== ZERO) packaging = plus(packaging, cost.packaging);
    for (const problem of cost.problems) {
      problems.set(`${problem.kind} ${sourceId(problem)}`, problem);
    }
  }
  return problems.size > 0
    ? unknown(...problems.values())
    : { total, packaging, problems: NO_PROBLEMS };
}

/**
 * Costs lines against one pantry, exactly. It works out each price and batch
 * once, on first use, so build a new one when the pantry changes.
 */
export class Coster {
  private readonly ingredients: Map<string, Ingredient>;
  private readonly batches: Map<string, BatchRecipe>;
  private readonly batchCosts = new Map<string, Cost>();
  private readonly unitCosts = new Map<Unit, Map<string, Cost>>();

  constructor(pantry: Pantry) {
    this.ingredients = byId(pantry.ingredients);
    this.batches = byId(pantry.batches);
  }

  find(source: Source): Measurable | undefined {
    if (source.inventoryItemId) {
      return this.ingredients.get(source.inventoryItemId);
    }
    const batch = this.batches.get(sourceId(source));
    return batch && measuresOf(batch);
  }

  line(line: Line): Cost {
    return this.portion(line, line.quantity, line.unit);
  }

  portion(source: Source, quantity: Decimal | Exact, unit: Unit): Cost {
    return scale(this.unitCost(source, unit), quantity);
  }

  /** `owner` is named in the problem when there are no lines. */
  lines(lines: readonly Line[], owner: Source & { name: string }): Cost {
    return lines.length === 0
      ? unknown({ kind: 'no_lines', ...owner })
      : addCosts(lines.map((line) => this.line(line)));
  }

  /** The cost of the batch's whole yield. */
  batch(batch: BatchRecipe): Cost {
    const known = this.batchCosts.get(batch.id);
    if (known) return known;
    const { order } = walkBatches([batch], (id) =>
      this.batchCosts.has(id) ? undefined : this.batches.get(id),
    );
    // Inner batches come first, so only a loop reads one of these placeholders.
    for (const { id, name } of order) {
      this.batchCosts.set(id, unknown({ kind: 'loop', batchId: id, name }));
    }
    for (const { id, name, lines } of order) {
      const cost = this.lines(lines, { batchId: id, name });
      this.batchCosts.set(id, inLowestTerms(cost));
    }
    return this.batch(batch);
  }

  /** The cost of one usable `unit`, after waste. */
  unitCost(source: Source, unit: Unit): Cost {
    let known = this.unitCosts.get(unit);
    if (!known) this.unitCosts.set(unit, (known = new Map()));
    let cost = known.get(sourceId(source));
    if (!cost) {
      cost = this.workOutUnitCost(sourceOf(source), unit);
      known.set(sourceId(source), cost);
    }
    return cost;
  }

  private workOutUnitCost(source: Source, unit: Unit): Cost {
    const item = this.ingredients.get(source.inventoryItemId ?? '');
    if (item) {
      const { pack, name } = item;
      if (!pack) return unknown({ kind: 'no_price', ...source, name });
      const total = unreduced(pack.price);
      const packaging = item.isPackaging ? total : ZERO;
      return share(source, item, unit, {
        cost: { total, packaging, problems: NO_PROBLEMS },
        quantity: over(times(pack.quantity, item.yieldPercent), HUNDRED),
        unit: pack.unit,
      });
    }
    const batch = this.batches.get(source.batchId ?? '');
    if (!batch) return unknown({ kind: 'not_found', ...source, name: '' });
    return share(source, batch, unit, {
      cost: this.batch(batch),
      quantity: unreduced(batch.yieldQuantity),
      unit: batch.yieldUnit,
    });
  }
}

/** What one `unit` costs, out of a whole pack or yield. */
function share(
  source: Source,
  measured: Measures & { name: string },
  unit: Unit,
  whole: { cost: Cost; quantity: Exact; unit: Unit },
): Cost {
  const converted = conversion(unit, whole.unit, measured);
  if (converted.factor) {
    return scale(whole.cost, over(converted.factor, whole.quantity));
  }
  const named = { ...source, name: measured.name };
  return unknown(
    converted.missing === 'density'
      ? { kind: 'needs_density', ...named }
      : { kind: 'needs_size', unit: converted.unit, ...named },
    ...whole.cost.problems,
  );
}
