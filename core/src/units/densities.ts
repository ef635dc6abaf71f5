import type { Decimal } from '../numbers';
import { fold } from '../text';

export interface CommonDensity {
  name: string;
  gPerMl: Decimal;
}

/** Derived from USDA weights per cup and tablespoon. */
const COMMON_DENSITIES: readonly CommonDensity[] = [
  { name: 'Whole milk', gPerMl: '1.031' },
  { name: 'Half and half', gPerMl: '1.021' },
  { name: 'Heavy cream', gPerMl: '1.006' },
  { name: 'Soy milk', gPerMl: '1.027' },
  { name: 'Chocolate syrup', gPerMl: '1.268' },
  { name: 'Maple syrup', gPerMl: '1.353' },
  { name: 'Honey', gPerMl: '1.433' },
  { name: 'Sugar', gPerMl: '0.852' },
  { name: 'Water', gPerMl: '1' },
];

const wordsOf = (text: string): string[] => fold(text).split(/\W+/);

/** The common densities, those that share most of the item's name first. */
export function suggestDensities(itemName: string): CommonDensity[] {
  const named = new Set(wordsOf(itemName));
  const likeness = ({ name }: CommonDensity): number => {
    const words = wordsOf(name);
    return words.filter((word) => named.has(word)).length / words.length;
  };
  return [...COMMON_DENSITIES].sort((a, b) => likeness(b) - likeness(a));
}
