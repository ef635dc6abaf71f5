import {
  MENU_LIMITS,
  type Line,
  type Source,
} from '@coffee-cart/core/contracts/menu';
import { byId, sourceId, type Pantry } from '@coffee-cart/core/costing';
import {
  conversion,
  describeMissing,
  formatAmount,
  unitLabel,
  type Measures,
  type Unit,
} from '@coffee-cart/core/units';
import { quote } from '../reading/column';
import { nameKey, sameAmounts, type Comparison } from './compare';
import { groupBy } from './match';
import { asOwnUnit } from './measures';
import type { MenuRow } from './recipe-rows';

interface Usable extends Measures {
  id: string;
  name: string;
  unit: Unit;
  source: Source;
  isPriced: boolean;
}

/** Turns the ingredients that rows name into lines. */
export class LineReader {
  private readonly byName: Map<string, Usable[]>;
  private readonly byId: Map<string, Usable>;
  private readonly lines = new Map<MenuRow, Line>();
  private readonly used = new Map<MenuRow, string[]>();

  readonly comparison: Comparison<readonly Line[]> = {
    label: 'Recipe',
    same: sameAmounts<Line>(sourceId),
    show: (lines) => lines.map((line) => this.describe(line)).join(', '),
  };

  constructor({ ingredients, batches }: Pantry) {
    const usables: Usable[] = [
      ...ingredients.map((item) => ({
        ...item,
        source: { inventoryItemId: item.id },
        isPriced: Boolean(item.pack),
      })),
      ...batches.map((batch) => ({
        ...batch,
        unit: batch.yieldUnit,
        source: { batchId: batch.id },
        isPriced: true,
      })),
    ];
    this.byName = groupBy(usables, ({ name }) => nameKey(name));
    this.byId = byId(usables);
  }

  describe(line: Line): string {
    return `${this.nameOf(line)} ${formatAmount(line.quantity, line.unit)}`;
  }

  nameOf(source: Source): string | undefined {
    return this.byId.get(sourceId(source))?.name;
  }

  /** The ids of the items and batches that a row was found to name. */
  usedBy(row: MenuRow): string[] {
    return this.used.get(row) ?? [];
  }

  /** The line that `read` made of a row. */
  lineOf(row: MenuRow): Line | undefined {
    return this.lines.get(row);
  }

  /** Undefined when the rows name no ingredient, which keeps the stored ones. */
  read(rows: readonly MenuRow[]): Line[] | undefined {
    const lines: Line[] = [];
    for (const row of rows) {
      const line = this.readRow(row);
      if (!line) continue;
      if (lines.length === MENU_LIMITS.lines) {
        row.fail(
          'ingredient',
          `A recipe has at most ${MENU_LIMITS.lines} ingredients.`,
        );
        continue;
      }
      if (lines.some((other) => sourceId(other) === sourceId(line))) {
        row.warn('ingredient', 'This is in the recipe twice, and both count.');
      }
      lines.push(line);
      this.lines.set(row, line);
    }
    return lines.length > 0 ? lines : undefined;
  }

  find(
    row: MenuRow,
    field: 'ingredient' | 'replaces',
    name: string,
  ): Usable | undefined {
    const namesakes = this.byName.get(nameKey(name)) ?? [];
    const meant = namesakes.find(({ id }) => id === row.fields[`${field}Id`]);
    const [only, another] = meant ? [meant] : namesakes;
    if (only && !another) {
      this.used.set(row, [...this.usedBy(row), only.id]);
      return only;
    }
    row.fail(
      field,
      only
        ? `More than one stock item or batch is called ${quote(name)}. Rename one.`
        : `No stock item or batch is called ${quote(name)}. Check the spelling, or import your stock first.`,
    );
    return undefined;
  }

  private readRow(row: MenuRow): Line | undefined {
    const { ingredient, quantity: amount, unit: unitColumn } = row.fields;
    if (!ingredient) {
      if (amount) row.lacks('ingredient', 'what the quantity is of');
      return undefined;
    }
    const usable = this.find(row, 'ingredient', ingredient);
    if (!amount) row.lacks('quantity', 'how much goes in');
    if (!usable || !amount) return undefined;

    const unit = asOwnUnit(amount.unit ?? unitColumn ?? usable.unit, usable);
    if (unitColumn && asOwnUnit(unitColumn, usable) !== unit) {
      row.fail('unit', `The quantity is in ${unitLabel(unit)}. Keep one unit.`);
    }
    const converted = conversion(unit, usable.unit, usable);
    if (converted.missing) {
      row.warn(
        'unit',
        `No cost until ${usable.name} has ${describeMissing(converted)}.`,
      );
    } else if (!usable.isPriced) {
      row.warn('ingredient', `No cost until ${usable.name} has a price.`);
    }
    return { ...usable.source, quantity: amount.quantity, unit };
  }
}
