import { randomUUID } from 'node:crypto';
import type {
  CreateMenuOption,
  Line,
  MenuOption,
  Swap,
} from '@coffee-cart/core/contracts/menu';
import { sourceId } from '@coffee-cart/core/costing';
import { formatMoney } from '@coffee-cart/core/numbers';
import { quote } from '../reading/column';
import { asName, asNumber, difference, nameKey } from './compare';
import { groupBy } from './match';
import type { LineReader } from './recipe-lines';
import { agreedValue, type MenuRow, type RecipeRows } from './recipe-rows';
import { stated, type Difference } from './report';

export type OptionValues = Omit<CreateMenuOption, 'lines'> & {
  id: string;
  lines?: Line[];
};

/** Each is saved by itself, and no menu has nearly this many. */
export const MOST_OPTIONS = 500;

function readSwap(
  [row, ...others]: RecipeRows['rows'],
  replaces: string,
  reader: LineReader,
): Swap | undefined {
  for (const other of others) other.fail(null, 'A swap takes one row.');
  const { ingredient } = row.fields;
  if (!ingredient) row.lacks('ingredient', 'what is used in its place');
  const from = reader.find(row, 'replaces', replaces)?.source;
  const to = ingredient && reader.find(row, 'ingredient', ingredient)?.source;
  if (!from || !to) return undefined;
  if (sourceId(from) === sourceId(to))
    row.fail('replaces', 'A swap needs two different ingredients.');
  return { from, to };
}

/** A swap names what it replaces; any other option is an add-on. */
export function optionValues(
  { name, rows }: RecipeRows,
  stored: MenuOption | undefined,
  reader: LineReader,
): OptionValues {
  const replaces = agreedValue(rows, 'replaces');
  return stated({
    id: stored?.id ?? randomUUID(),
    name,
    upcharge: agreedValue(rows, 'upcharge'),
    ...(replaces
      ? { swap: readSwap(rows, replaces, reader) }
      : { lines: reader.read(rows) }),
  });
}

export function compareOption(
  values: OptionValues,
  option: MenuOption,
  reader: LineReader,
  currency: string,
): Difference<OptionValues> {
  const found = difference(values, option, {
    name: asName('Name'),
    upcharge: asNumber('Upcharge', (price) => formatMoney(price, currency)),
    swap: {
      label: 'Swap',
      same: (a, b) =>
        sourceId(a.from) === sourceId(b.from) &&
        sourceId(a.to) === sourceId(b.to),
      show: ({ from, to }) => `${reader.nameOf(to)} for ${reader.nameOf(from)}`,
    },
    lines: reader.comparison,
  });
  // An option is one or the other.
  if (found.update.swap) found.update.lines = [];
  else if (found.update.lines) found.update.swap = null;
  return found;
}

/** The options that a drink's rows may offer: those stored, and the file's. */
export class OptionBook {
  private readonly byName: Map<string, { id: string }[]>;

  constructor(
    private readonly options: ReadonlyMap<string, { id: string; name: string }>,
  ) {
    this.byName = groupBy(options.values(), ({ name }) => nameKey(name));
  }

  show(ids: readonly string[]): string {
    return ids.map((id) => this.options.get(id)?.name).join('; ');
  }

  /** Among namesakes, a drink keeps the one that it offers now. */
  idsIn(
    rows: readonly MenuRow[],
    offered: readonly string[] = [],
  ): string[] | undefined {
    const text = agreedValue(rows, 'options');
    const row = rows.find(({ fields }) => fields.options);
    if (!text || !row) return undefined;
    const names = this.byName.has(nameKey(text))
      ? [text]
      : text
          .split(text.includes('\n') ? '\n' : ';')
          .filter((name) => name.trim());
    const ids = names.flatMap((name) => {
      const found = (this.byName.get(nameKey(name)) ?? []).map(({ id }) => id);
      const meant =
        found.length > 1 ? found.filter((id) => offered.includes(id)) : found;
      if (meant.length > 0) return meant;
      row.fail(
        'options',
        found.length > 0
          ? `More than one swap or add-on is called ${quote(name.trim())}. Rename one.`
          : `No swap or add-on is called ${quote(name.trim())}, or its own rows have an error.`,
      );
      return [];
    });
    return [...new Set(ids)];
  }
}
