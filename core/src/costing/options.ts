import type { Pricing } from '../contracts/account';
import type { Line, Swap } from '../contracts/menu';
import { exact, type Exact } from '../numbers';
import { conversion, STANDARD_UNITS } from '../units';
import { sourceId, type OptionRecipe, type SizeRecipe } from './book';
import { addCosts, type Cost, type Coster } from './coster';
import { figuresOf, netPrice, type Figures } from './margin';

export interface OptionFigures extends Figures {
  price: Exact;
  /** What the option adds to the size's cost; negative when it saves. */
  extraCost: Exact | null;
  /** Whether the upcharge, without tax, pays for the extra cost. */
  isCovered: boolean | null;
  problems: Cost['problems'];
}

/** As much of the substitute as the line has of the original. */
function swappedCost(line: Line, swap: Swap, coster: Coster): Cost {
  const { quantity } = line;
  const direct = coster.line({ ...swap.to, quantity, unit: line.unit });
  const substitute = coster.find(swap.to);
  if (direct.total || !substitute || STANDARD_UNITS.has(line.unit)) {
    return direct;
  }
  // The line is in a unit of the original's own, such as a pump.
  for (const unit of ['ml', 'g']) {
    const { factor } = conversion(line.unit, unit, coster.find(line));
    if (factor && conversion(unit, substitute.unit, substitute).factor) {
      return coster.portion(swap.to, factor.mul(quantity), unit);
    }
  }
  return direct;
}

/** A swap applies only to a size that has the ingredient to replace. */
export function appliesTo(
  { swap }: Pick<OptionRecipe, 'swap'>,
  size: Pick<SizeRecipe, 'lines'>,
): boolean {
  return (
    !swap || size.lines.some((line) => sourceId(line) === sourceId(swap.from))
  );
}

/** One cell of the size × option grid; null where the option does not apply. */
export function costOption(
  size: SizeRecipe,
  option: OptionRecipe,
  coster: Coster,
  pricing: Pricing,
): OptionFigures | null {
  if (size.lines.length === 0 || !appliesTo(option, size)) return null;
  const { swap, name } = option;
  const costs = size.lines.map((line) =>
    swap && sourceId(line) === sourceId(swap.from)
      ? swappedCost(line, swap, coster)
      : coster.line(line),
  );
  if (!swap) costs.push(coster.lines(option.lines, { name }));
  const { total, problems } = addCosts(costs);
  const plainTotal = coster.lines(size.lines, { name }).total;
  const extraCost = total && plainTotal && total.sub(plainTotal);
  const price = exact(size.price).add(option.upcharge);
  return {
    ...figuresOf(total, price, pricing),
    price,
    extraCost,
    isCovered: extraCost && netPrice(option.upcharge, pricing).gte(extraCost),
    problems,
  };
}
