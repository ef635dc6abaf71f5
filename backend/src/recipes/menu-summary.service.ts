import type { MenuSummary } from '@coffee-cart/core/contracts/menu';
import { summarizeMenu } from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import { not, sql } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { readJson } from '../database/json';
import { itemCosts } from '../inventory/inventory.schema';
import { linesOfDrinks, RecipeBookService } from './recipe-book.service';
import { batches, menuItems } from './recipes.schema';
import { readDrinks } from './stored-drinks';

// Saving a drink, a batch, an item or a price rewrites its row in one of these
// tables, and `xmin` names the transaction that last wrote a row.
const REVISION = sql<string>`md5(concat_ws(';', ${sql.join(
  [menuItems, batches, itemCosts].map(
    (table) => sql`(select array_agg(xmin::text) from ${table})`,
  ),
  sql`, `,
)}))`;

/** The menu's part of Home, which is read far more often than it changes. */
@Injectable()
export class MenuSummaryService {
  private readonly latest = new Map<
    string,
    { basis: string; summary: MenuSummary }
  >();

  constructor(private readonly book: RecipeBookService) {}

  async summary(scope: Scope): Promise<MenuSummary> {
    const { tx, business, pricing } = scope;
    if (!pricing) {
      const drinkCount = await tx.$count(menuItems, not(menuItems.archived));
      return {
        drinkCount,
        incompleteCount: 0,
        belowTargetCount: 0,
        belowTarget: [],
      };
    }
    const basis = JSON.stringify([await readJson(tx, REVISION), pricing]);
    const known = this.latest.get(business.id);
    if (known?.basis === basis) return known.summary;

    const drinks = await readDrinks(tx);
    const { coster } = await this.book.pantry(scope, linesOfDrinks(drinks));
    const summary = summarizeMenu(drinks, coster, pricing);
    this.latest.set(business.id, { basis, summary });
    return summary;
  }
}
