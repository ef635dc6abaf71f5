import type {
  MovementReason,
  StockMovement,
} from '@coffee-cart/core/contracts/inventory';
import { formatInstant } from '@coffee-cart/core/dates';
import { exact } from '@coffee-cart/core/numbers';
import { formatAmount, formatChange } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useBusiness } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const TITLES: Record<MovementReason, [gain: string, loss?: string]> = {
  opening: ['First entered'],
  adjustment: ['Added', 'Taken'],
  count: ['Counted'],
  receipt: ['Bought', 'Receipt corrected'],
  import: ['Imported'],
  unit_change: ['Unit changed'],
};

function shortfall({
  asked,
  applied,
  superseded,
  unit,
}: StockMovement): string | null {
  if (superseded)
    return `${formatChange(asked, unit)} was already in a later count`;
  return exact(asked).equals(applied)
    ? null
    : `${formatChange(asked, unit)} asked, but stock ran out`;
}

export function MovementRow({
  movement,
}: {
  movement: StockMovement;
}): ReactElement {
  const { reason, asked, applied, quantityAfter, unit, memberName, at } =
    movement;
  const { timeZone } = useBusiness();
  const [gain, loss = gain] = TITLES[reason];
  const note = shortfall(movement);
  return (
    <ListRow
      card
      title={`${exact(asked).lt(0) ? loss : gain} by ${memberName}`}
      subtitle={formatInstant(at, timeZone)}
      trailing={
        <Stack gap="none" align="flex-end">
          {reason !== 'unit_change' && (
            <Text
              variant="strong"
              tone={exact(applied).gt(0) ? 'success' : undefined}
              numeric
            >
              {formatChange(applied, unit)}
            </Text>
          )}
          <Text variant="small" tone="muted" numeric>
            {formatAmount(quantityAfter, unit)} left
          </Text>
        </Stack>
      }
    >
      {note && (
        <Text variant="small" tone="warning">
          {note}
        </Text>
      )}
    </ListRow>
  );
}
