import { STANDARD_UNITS, unitLabel, type Unit } from './catalog';
import { conversion, type Conversion, type Measures } from './convert';

export type MissingMeasure = Exclude<Conversion, { missing?: never }>;

/** What a conversion lacks, to follow "needs": `the size of one bottle`. */
export function describeMissing(gap: MissingMeasure): string {
  if (gap.missing === 'density') return 'a density';
  return `the size of one ${gap.unit === 'each' ? 'piece' : gap.unit}`;
}

/** The units that an item has beside the standard ones. */
export function ownUnits(item: Measures & { unit: Unit }): Unit[] {
  const sizes = item.unitSizes ?? [];
  const named = [item.unit, ...sizes.flatMap(({ name, unit }) => [name, unit])];
  return [...new Set(named)].filter((unit) => !STANDARD_UNITS.has(unit));
}

/** Every unit that an amount of the item can be given in, its own first. */
export function unitsFor(item: Measures & { unit: Unit }): Unit[] {
  return [
    ...new Set([item.unit, ...ownUnits(item), ...STANDARD_UNITS.keys()]),
  ].filter((unit) => conversion(unit, item.unit, item).factor);
}

/**
 * The first size that restates what is already known, and why. Two ways from
 * one unit to another could disagree, so there may be only one.
 */
export function findRedundantSize(
  measures: Measures,
): { index: number; message: string } | null {
  const sizes = measures.unitSizes ?? [];
  for (const [index, { name, unit }] of sizes.entries()) {
    const known = { ...measures, unitSizes: sizes.slice(0, index) };
    if (conversion(name, unit, known).factor) {
      const message =
        name === unit
          ? 'Give the size in a different unit.'
          : `The size of one ${unitLabel(name)} in ${unitLabel(unit)} is already known.`;
      return { index, message };
    }
  }
  return null;
}
