import { Problem, quote, type ColumnReader, type Reading } from './column';
import type { Cell } from './sheet';

/** One cell, before the rest of its column is known. */
export type Spelling<Convention extends string> =
  | { value: Reading<string>; proves?: Convention }
  | { candidates: Record<Convention, string> };

/**
 * Reads a column in which a cell can have two meanings (`1,299`, `03/04/2024`).
 * The other cells decide when they all prove one convention; otherwise the
 * owner is asked.
 */
export function byConvention<Convention extends string>(
  spell: (cell: Cell) => Spelling<Convention>,
  show: (value: string) => string,
): ColumnReader<string> {
  return (cells, { index, header, ask }) => {
    // Columns repeat themselves, so each distinct cell is read once.
    const known = new Map<Cell, Spelling<Convention>>([
      ['', { value: undefined }],
    ]);
    const spellings = cells.map((cell) => {
      const spelling = known.get(cell) ?? spell(cell);
      known.set(cell, spelling);
      return spelling;
    });
    const proven = new Set(
      spellings.flatMap((spelling) =>
        'proves' in spelling && spelling.proves ? [spelling.proves] : [],
      ),
    );
    const optionsOf = (candidates: Record<Convention, string>) =>
      (Object.keys(candidates) as Convention[]).map((value) => ({
        value,
        label: show(candidates[value]),
      }));

    let convention = proven.size === 1 ? [...proven][0] : undefined;
    let asked = false;
    return spellings.map((spelling, position) => {
      if ('value' in spelling) return spelling.value;
      const cell = quote(cells[position] ?? '');
      if (!convention && !asked) {
        asked = true;
        convention = ask({
          id: `column-${index}`,
          text: `In the column ${quote(header)}, what does ${cell} mean?`,
          options: optionsOf(spelling.candidates),
        });
      }
      if (convention) return spelling.candidates[convention];
      const meanings = optionsOf(spelling.candidates).map(({ label }) => label);
      return new Problem(
        `${cell} could be ${meanings.join(' or ')}. Say which.`,
      );
    });
  };
}
