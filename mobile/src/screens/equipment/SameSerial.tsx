import { withSameSerial } from '@coffee-cart/core/equipment';
import { listNames } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { Notice } from '../../components/Notice';

/** Warns when another machine has this serial number. It stops nothing. */
export function SameSerial(machine: {
  id?: string;
  serial: string | null;
}): ReactElement | null {
  const twins = withSameSerial(useEquipmentList().data ?? [], machine);
  if (twins.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Same serial number as ${listNames(twins.map(({ name }) => name))}.`}
    />
  );
}
