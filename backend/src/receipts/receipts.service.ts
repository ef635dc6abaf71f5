import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateReceipt,
  Extraction,
  Receipt,
  ReceiptSummary,
  SavedReceipt,
  SaveReceipt,
} from '@coffee-cart/core/contracts/receipts';
import { sum, toDecimal } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { newestFirst } from '../database/paging';
import { one } from '../database/records';
import { EquipmentPurchasesService } from '../equipment/purchases.service';
import { InventoryService } from '../inventory/inventory.service';
import { PurchasesService } from '../inventory/purchases.service';
import { coverKeyOf } from '../photos/photos.schema';
import { MenuCostsService } from '../recipes/menu-costs.service';
import { vendors } from '../vendors/vendors.schema';
import type { ReceiptsQuery } from './dto/receipt.dto';
import { checkLines, type CheckedLine } from './line-links';
import { readLines, replaceLines } from './receipt-lines';
import { receiptLines, receiptLinks, receipts } from './receipts.schema';

type Row = typeof receipts.$inferSelect;

const summaryColumns = {
  id: receipts.id,
  date: receipts.date,
  vendorId: receipts.vendorId,
  vendorName: vendors.name,
  total: receipts.total,
  imageKey: coverKeyOf(receipts.id),
  extractStatus: receipts.extractStatus,
  savedAt: receipts.savedAt,
};

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly inventory: InventoryService,
    private readonly stockPurchases: PurchasesService,
    private readonly equipmentPurchases: EquipmentPurchasesService,
    private readonly menuCosts: MenuCostsService,
  ) {}

  async list(
    { tx }: Scope,
    query: ReceiptsQuery,
  ): Promise<Page<ReceiptSummary>> {
    const page = newestFirst(receipts.date, receipts.id, query);
    const linkedTo = (equipmentId: string): SQL =>
      inArray(
        receipts.id,
        tx
          .select({ id: receiptLines.receiptId })
          .from(receiptLinks)
          .innerJoin(receiptLines, eq(receiptLines.id, receiptLinks.lineId))
          .where(eq(receiptLinks.equipmentId, equipmentId)),
      );
    const rows = await tx
      .select({
        ...summaryColumns,
        lineCount: tx.$count(
          receiptLines,
          eq(receiptLines.receiptId, receipts.id),
        ),
      })
      .from(receipts)
      .leftJoin(vendors, eq(vendors.id, receipts.vendorId))
      .where(
        and(
          query.equipmentId ? linkedTo(query.equipmentId) : undefined,
          page.after,
        ),
      )
      .orderBy(...page.order)
      .limit(page.limit);
    return page.of(rows, (receipt) => receipt.date);
  }

  async get({ tx }: Scope, id: string): Promise<Receipt> {
    const { subtotal, tax, applyToStock } = receipts;
    const receipt = await one(
      tx
        .select({ ...summaryColumns, subtotal, tax, applyToStock })
        .from(receipts)
        .leftJoin(vendors, eq(vendors.id, receipts.vendorId))
        .where(eq(receipts.id, id)),
      'receipt',
    );
    const lines = await readLines(tx, id);
    return { ...receipt, lineCount: lines.length, lines };
  }

  async create(
    scope: Scope,
    { date = scope.today, vendorId }: CreateReceipt,
  ): Promise<Receipt> {
    const { id } = await one(
      scope.tx.insert(receipts).values({ date, vendorId }).returning(),
      'receipt',
    );
    return this.get(scope, id);
  }

  /** Fills in a draft, or marks it failed. What an owner saved meanwhile is left alone. */
  async recordExtraction(
    scope: Scope,
    id: string,
    extraction: Extraction | null,
  ): Promise<Receipt> {
    const { lines, date, ...amounts } = extraction ?? {};
    const [draft] = await scope.tx
      .update(receipts)
      .set({
        ...amounts,
        date: date ?? undefined,
        extractStatus: extraction ? 'done' : 'failed',
      })
      .where(and(eq(receipts.id, id), isNull(receipts.savedAt)))
      .returning();
    if (draft && lines) await replaceLines(scope.tx, id, lines);
    return this.get(scope, id);
  }

  /** Saving again applies only the difference, so a repeat changes nothing. */
  async save(
    scope: Scope,
    id: string,
    input: SaveReceipt,
  ): Promise<SavedReceipt> {
    const before = await this.locked(scope, id);
    const { lines: given = await readLines(scope.tx, id), ...fields } = input;
    const itemIds = given.flatMap((line) => line.inventoryItemId ?? []);
    const lines = checkLines(given, await this.inventory.byIds(scope, itemIds));
    const linesAndTax = sum([
      ...lines.map((line) => line.lineTotal),
      fields.tax ?? '0',
    ]);
    const saved = await one(
      scope.tx
        .update(receipts)
        .set({
          ...fields,
          total: fields.total ?? before.total ?? toDecimal(linesAndTax),
          // Saved before it was ever read: its lines were entered by hand.
          extractStatus: before.extractStatus === 'done' ? 'done' : 'failed',
          savedAt: scope.now,
        })
        .where(eq(receipts.id, id))
        .returning(),
      'receipt',
    );
    await replaceLines(scope.tx, id, lines);
    const { changes } = await this.menuCosts.track(scope, () =>
      this.apply(scope, saved, lines),
    );
    return { ...(await this.get(scope, id)), costChanges: changes };
  }

  async remove(scope: Scope, id: string): Promise<void> {
    await this.apply(scope, await this.locked(scope, id), []);
    await scope.tx.delete(receipts).where(eq(receipts.id, id));
  }

  private locked({ tx }: Scope, id: string): Promise<Row> {
    return one(
      tx.select().from(receipts).where(eq(receipts.id, id)).for('update'),
      'receipt',
    );
  }

  /** Makes stock, prices and machines show these lines and no earlier ones. */
  private async apply(
    scope: Scope,
    { id, date, vendorId, applyToStock }: Row,
    lines: CheckedLine[],
  ): Promise<void> {
    const purchases = lines.flatMap(({ purchase }) =>
      purchase && applyToStock ? [{ ...purchase, date, vendorId }] : [],
    );
    await this.stockPurchases.applyPurchases(scope, id, purchases);
    await this.equipmentPurchases.applyReceipt(
      scope,
      id,
      lines.flatMap(
        ({ equipmentId, equipmentUse: kind, description, lineTotal }) =>
          equipmentId && kind
            ? [
                {
                  equipmentId,
                  kind,
                  date,
                  vendorId,
                  description: description || 'Part',
                  amount: lineTotal,
                },
              ]
            : [],
      ),
    );
  }
}
