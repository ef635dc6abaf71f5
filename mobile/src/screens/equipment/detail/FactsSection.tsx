import { formatDate } from '@coffee-cart/core/dates';
import { VALUE_BASIS_LABELS } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { KeyValue } from '../../../components/KeyValue';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { MachineProps } from '../editing';
import { SameSerial } from '../SameSerial';

/** The record itself. What is not known takes no room. */
export function FactsSection({
  machine,
}: Pick<MachineProps, 'machine'>): ReactElement | null {
  const { money } = useMoney();

  const { purchaseDate, purchasePrice, value, valueBasis, notes } = machine;
  const facts = Object.entries({
    Make: machine.make,
    Model: machine.model,
    'Serial number': machine.serial,
    Category: machine.category,
    Location: machine.location,
    Bought: purchaseDate && formatDate(purchaseDate),
    'Bought from': machine.vendorName,
    'Purchase price': purchasePrice && money(purchasePrice),
  }).filter(([, fact]) => fact);
  if (facts.length === 0 && !notes && !value) return null;
  return (
    <Section title="Details">
      <Card>
        {facts.map(([label, fact]) => (
          <KeyValue key={label} label={label} value={fact} />
        ))}
        {valueBasis && (
          <KeyValue label="Value today">
            <Stack gap="none" align="flex-end">
              <Text variant="strong">{money(value)}</Text>
              <Text variant="caption" tone="muted">
                {VALUE_BASIS_LABELS[valueBasis]}
              </Text>
            </Stack>
          </KeyValue>
        )}
        <SameSerial id={machine.id} serial={machine.serial} />
        {notes ? <Text selectable>{notes}</Text> : null}
      </Card>
    </Section>
  );
}
