import { RECEIPT_LIMITS } from '@coffee-cart/core/contracts/receipts';
import { sumWarning } from '@coffee-cart/core/receipts';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useBusiness } from '../../auth/account';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Line } from './line-effect';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import type { ReceiptValues } from './use-receipt-form';

interface Props {
  control: Control<ReceiptValues>;
}

export function ReceiptLines({
  control,
  receiptId,
}: Props & { receiptId?: string }): ReactElement {
  const { value: lines, onChange } = useController({
    control,
    name: 'lines',
  }).field;
  const [appliesToStock, date] = useWatch({
    control,
    name: ['applyToStock', 'date'],
  });
  const receipt = { id: receiptId, date };
  /** The index of the line in the sheet; one past the end for a new line. */
  const [editing, setEditing] = useState<number | null>(null);

  function replace(index: number, ...replacement: Line[]): void {
    onChange([
      ...lines.slice(0, index),
      ...replacement,
      ...lines.slice(index + 1),
    ]);
    setEditing(null);
  }

  const add = {
    label: 'Add line',
    icon: Plus,
    disabled: lines.length >= RECEIPT_LIMITS.lines,
    onPress: () => setEditing(lines.length),
  };
  return (
    <Section title="Lines" action={add}>
      {lines.length > 0 && (
        <Card rows>
          {lines.map((line, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <LineRow
                line={line}
                receipt={receipt}
                appliesToStock={appliesToStock}
                onPress={() => setEditing(index)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      <Text variant="small" tone="muted">
        {lines.length > 0
          ? 'Tap a line to correct it, or to link it to stock or equipment.'
          : 'No lines yet. Add one for each thing bought.'}
      </Text>
      {editing !== null && (
        <LineSheet
          line={lines[editing]}
          receipt={receipt}
          onDone={(line) => replace(editing, line)}
          onRemove={() => replace(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

export function SumWarning({ control }: Props): ReactElement | null {
  const [lines, subtotal, tax, total] = useWatch({
    control,
    name: ['lines', 'subtotal', 'tax', 'total'],
  });
  const { currency } = useBusiness();
  const warning = sumWarning(
    { lineTotals: lines.map((line) => line.lineTotal), subtotal, tax, total },
    currency,
  );
  return warning ? <Notice tone="warning" message={warning} /> : null;
}
