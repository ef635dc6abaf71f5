import type { ReactElement } from 'react';
import { useReceipts } from '../../api/receipts';
import { Card } from '../../components/Card';
import { ReceiptRow } from './ReceiptRow';

/** The receipts with a line linked to a machine, if there are any. For owners. */
export function EquipmentReceipts({
  equipmentId,
}: {
  equipmentId: string;
}): ReactElement | null {
  const receipts = useReceipts(equipmentId).data;
  if (!receipts?.length) return null;
  return (
    <Card rows title="Receipts">
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
    </Card>
  );
}
