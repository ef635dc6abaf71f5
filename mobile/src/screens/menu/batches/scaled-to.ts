import type { Batch } from '@coffee-cart/core/contracts/menu';
import { scaleBatch } from '@coffee-cart/core/costing';
import { exact, readNumber } from '@coffee-cart/core/numbers';
import type { Unit } from '@coffee-cart/core/units';

export interface Wanted {
  quantity?: string | null;
  unit?: Unit;
}

/** The batch as if it made that amount; null when the amount is not one. */
export function scaledTo(
  batch: Batch,
  { quantity, unit = batch.yieldUnit }: Wanted,
): Batch | null {
  const reading = readNumber(quantity ?? '', '.');
  if (reading.kind !== 'number' || exact(reading.value).lte(0)) return null;
  const lines = scaleBatch(batch, reading.value, unit);
  return (
    lines && { ...batch, lines, yieldQuantity: reading.value, yieldUnit: unit }
  );
}
