import type {
  Receipt,
  SavedReceipt,
} from '@coffee-cart/core/contracts/receipts';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { useRef } from 'react';
import { useInventory } from '../../api/inventory';
import { createReceipt, saveReceipt } from '../../api/receipts';
import { useBusiness, useToday } from '../../auth/account';
import {
  SaveCancelled,
  useSaveForm,
  type SaveForm,
} from '../../components/form/use-save-form';
import { confirm } from '../../components/overlays/dialog';
import { effectOf, type Line } from './line-effect';

export interface ReceiptValues extends Pick<
  Receipt,
  'vendorId' | 'subtotal' | 'tax' | 'total' | 'applyToStock'
> {
  date: CalendarDate;
  lines: Line[];
}

export function useReceiptForm(
  receipt: Receipt | undefined,
  onSaved: (saved: SavedReceipt) => void,
): SaveForm<ReceiptValues> {
  const today = useToday();
  const { currency } = useBusiness();
  const items = useInventory().data ?? [];
  // Kept, so that a second try does not start a second draft.
  const id = useRef(receipt?.id);

  async function confirmJumps(lines: Line[]): Promise<void> {
    const jumps = lines.flatMap((line) => {
      const item = items.find((each) => each.id === line.inventoryItemId);
      return (item && effectOf(line, item, currency).jump) ?? [];
    });
    if (jumps.length === 0) return;
    const agreed = await confirm({
      tone: 'warning',
      title: 'Is this cost right?',
      message: `${jumps.join(' ')} A change this large often means that what one holds is wrong.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
    if (!agreed) throw new SaveCancelled();
  }

  const {
    date = today,
    vendorId = null,
    subtotal = null,
    tax = null,
    total = null,
    lines = [],
  } = receipt ?? {};
  return useSaveForm<ReceiptValues, SavedReceipt>({
    defaultValues: {
      date,
      vendorId,
      subtotal,
      tax,
      total,
      lines,
      applyToStock: receipt?.savedAt ? receipt.applyToStock : true,
    },
    async save(values) {
      if (values.applyToStock) await confirmJumps(values.lines);
      id.current ??= (await createReceipt()).id;
      return saveReceipt(id.current, {
        ...values,
        total: values.total ?? undefined,
      });
    },
    onSaved,
  });
}
