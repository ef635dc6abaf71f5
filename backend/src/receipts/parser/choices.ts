import type { Cents } from './amounts';
import type { Entry } from './entries';
import { explains } from './goods';
import { isSummary } from './labels';
import { hasName } from './names';

/** One way to read a row: as this amount, or (0) as no line. `doubt` is what it costs to believe. */
interface Choice {
  cents: Cents;
  doubt: number;
}

/** A reading of every row so far, newest first. */
export interface Selection {
  doubt: number;
  cents: Cents;
  earlier?: Selection;
}

/** Past this much doubt, a sum that matches is more likely luck than truth. */
const MOST_DOUBT = 5;
const MOST_SUMS = 1500;

const DOUBT = { slight: 0.3, some: 1, much: 2, grave: 3.2 };

/** A till may sum the goods by kind, such as food and drink, in this many rows. */
const MOST_KINDS = 4;

/** How many rows from `index` on only say again what the goods above come to. */
function restatingRows(entries: Entry[], index: number, sum: Cents): number {
  let rest = sum;
  return (
    entries.slice(index, index + MOST_KINDS).findIndex(({ label, amount }) => {
      rest -= label === 'item' && amount ? amount.cents : Infinity;
      return rest === 0;
    }) + 1
  );
}

function choicesFor(
  entries: Entry[],
  index: number,
  restates: boolean,
): Choice[] {
  const entry = entries[index];
  const keepOrDrop = (cents: Cents, keep: number, drop: number): Choice[] => [
    { cents, doubt: keep },
    { cents: 0, doubt: drop },
  ];
  if (!entry?.amount) return [{ cents: 0, doubt: 0 }];
  const { cents } = entry.amount;
  const rivals = entry.rivals.map((rival) => ({
    cents: rival,
    doubt: DOUBT.some,
  }));
  const [above, below] = [entries[index - 1], entries[index + 1]];

  if (isSummary(entry.label))
    return keepOrDrop(
      cents,
      entry.label === 'fee' ? DOUBT.slight : DOUBT.much,
      0,
    );
  if (entry.label === 'remark') {
    const saving = /sav/i.test(entry.text);
    return saving
      ? keepOrDrop(-Math.abs(cents), DOUBT.some, 0)
      : keepOrDrop(cents, DOUBT.much, 0);
  }
  if (entry.label === 'discount') {
    const [keep, drop] = entry.inColumn ? [0, DOUBT.slight] : [DOUBT.slight, 0];
    return [
      ...keepOrDrop(-Math.abs(cents), keep, drop),
      { cents: Math.abs(cents), doubt: DOUBT.much },
    ];
  }
  if (explains(entry, above) ?? explains(entry, below))
    return keepOrDrop(cents, DOUBT.much, 0);
  if (!entry.inColumn)
    return [...keepOrDrop(cents, DOUBT.slight * 2, 0), ...rivals];

  const repeats =
    restates ||
    (!hasName(entry.text) && cents === above?.amount?.cents) ||
    (below?.label === 'subtotal' && cents === below.amount?.cents);
  return [
    ...keepOrDrop(cents, 0, repeats ? DOUBT.slight : DOUBT.grave),
    {
      cents: -cents,
      doubt: cents < 0 || !hasName(entry.text) ? DOUBT.some : DOUBT.grave,
    },
    ...rivals,
  ];
}

/**
 * For each row in turn, every sum that the rows above it can plausibly make,
 * with the least doubtful way to make it. The first sum is the plain reading.
 */
export function* sumsAbove(
  entries: Entry[],
): Generator<[number, Map<Cents, Selection>]> {
  let sums = new Map<Cents, Selection>([[0, { doubt: 0, cents: 0 }]]);
  let restatedUntil = 0;
  for (let index = 0; index < entries.length; index++) {
    yield [index, sums];
    const [plainSum = 0] = sums.keys();
    if (index >= restatedUntil)
      restatedUntil = index + restatingRows(entries, index, plainSum);
    const choices = choicesFor(entries, index, index < restatedUntil);
    const next = new Map<Cents, Selection>();
    for (const [sum, earlier] of sums) {
      for (const { cents, doubt: added } of choices) {
        const doubt = earlier.doubt + added;
        const known = next.get(sum + cents)?.doubt ?? MOST_DOUBT;
        if (doubt < known) next.set(sum + cents, { doubt, cents, earlier });
      }
    }
    sums = new Map(
      [...next].sort((a, b) => a[1].doubt - b[1].doubt).slice(0, MOST_SUMS),
    );
  }
  yield [entries.length, sums];
}

/** The amount chosen for each row that is a line, by the row's index. */
export function chosenAmounts(selection: Selection): Map<number, Cents> {
  const amounts: Cents[] = [];
  for (let step = selection; step.earlier; step = step.earlier)
    amounts.unshift(step.cents);
  return new Map([...amounts.entries()].filter(([, cents]) => cents !== 0));
}
