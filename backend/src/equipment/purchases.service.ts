import type { CalendarDate } from '@coffee-cart/core/dates';
import { sum, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { maintenanceLogs as logs } from './equipment.schema';
import { LogsService } from './logs.service';
import { finances, logCosts } from './money.schema';
import { holdMachines, storeMachines, type Stored } from './save-machines';

export interface EquipmentPurchase {
  equipmentId: string;
  /** The machine itself, or a part for it, which is a repair cost. */
  kind: 'purchase' | 'part';
  date: CalendarDate;
  description: string;
  amount: Decimal;
  vendorId: string | null;
}

function takeBack({ record, money, covers }: Stored): void {
  const filled = new Set(money.fromReceipt);
  const warrantyCountsFromIt = covers.some(
    (cover) => cover.lengthMonths !== null && cover.startDate === null,
  );
  if (filled.has('purchasePrice')) money.purchasePrice = null;
  if (filled.has('vendorId')) money.vendorId = null;
  if (filled.has('purchaseDate') && !warrantyCountsFromIt) {
    record.purchaseDate = null;
  }
  money.receiptId = null;
  money.fromReceipt = [];
}

function fillIn(
  { record, money }: Stored,
  receiptId: string,
  lines: EquipmentPurchase[],
): void {
  const [first] = lines;
  if (!first || money.purchasePrice !== null) return;
  money.purchasePrice = toDecimal(sum(lines.map(({ amount }) => amount)));
  money.receiptId = receiptId;
  money.fromReceipt = ['purchasePrice'];
  if (record.purchaseDate === null) {
    record.purchaseDate = first.date;
    money.fromReceipt.push('purchaseDate');
  }
  if (money.vendorId === null) {
    money.vendorId = first.vendorId;
    money.fromReceipt.push('vendorId');
  }
}

@Injectable()
export class EquipmentPurchasesService {
  constructor(private readonly logs: LogsService) {}

  /** Makes a receipt's effect on equipment equal to `lines`. None reverses it. */
  async applyReceipt(
    scope: Scope,
    receiptId: string,
    lines: EquipmentPurchase[],
  ): Promise<void> {
    const ofKind = (kind: EquipmentPurchase['kind']): EquipmentPurchase[] =>
      lines.filter((line) => line.kind === kind);
    await this.applyPurchases(scope, receiptId, ofKind('purchase'));
    await this.applyParts(scope, receiptId, ofKind('part'));
  }

  private async applyPurchases(
    scope: Scope,
    receiptId: string,
    lines: EquipmentPurchase[],
  ): Promise<void> {
    const earlier = await scope.tx
      .select({ equipmentId: finances.id })
      .from(finances)
      .where(eq(finances.receiptId, receiptId));
    const ids = [...earlier, ...lines].map(({ equipmentId }) => equipmentId);
    const machines = await holdMachines(scope, ids);
    for (const machine of machines) {
      if (machine.money.receiptId === receiptId) takeBack(machine);
      const own = lines.filter(
        (line) => line.equipmentId === machine.record.id,
      );
      fillIn(machine, receiptId, own);
    }
    await storeMachines(scope, machines);
  }

  /** A part that is still on the receipt keeps its entry, and so its photos. */
  private async applyParts(
    scope: Scope,
    receiptId: string,
    lines: EquipmentPurchase[],
  ): Promise<void> {
    const { id, equipmentId, description } = logs;
    let leftOver = await scope.tx
      .select({ id, equipmentId, description })
      .from(logs)
      .innerJoin(logCosts, eq(logCosts.id, id))
      .where(eq(logCosts.receiptId, receiptId));

    for (const { equipmentId, kind, amount, ...line } of lines) {
      const entry = { ...line, cost: amount };
      const kept = leftOver.find(
        (log) =>
          log.equipmentId === equipmentId &&
          log.description === line.description,
      );
      if (kept) {
        leftOver = leftOver.filter((log) => log !== kept);
        await this.logs.update(scope, equipmentId, kept.id, entry);
      } else {
        const added = await this.logs.create(scope, equipmentId, {
          ...entry,
          kind: 'repair',
        });
        await scope.tx
          .update(logCosts)
          .set({ receiptId })
          .where(eq(logCosts.id, added.id));
      }
    }
    await this.logs.removeMany(
      scope,
      leftOver.map((log) => log.id),
    );
  }
}
