import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type { TrialPrice } from '@coffee-cart/core/contracts/menu';
import { atTrialPrice } from '@coffee-cart/core/costing';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { formatPack, packOfOne } from '@coffee-cart/core/stock';
import { formatAmount } from '@coffee-cart/core/units';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useBusiness } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MoneyBox } from '../../../components/inputs/MoneyBox';
import { NumberBox } from '../../../components/inputs/NumberBox';
import { ListRow } from '../../../components/ListRow';
import { Segmented } from '../../../components/Segmented';

// A phone's decimal keypad has no minus, so the direction is a choice.
const MODES = [
  { value: 'up', label: 'Goes up' },
  { value: 'down', label: 'Goes down' },
  { value: 'price', label: 'New price' },
] as const;

export interface Trial {
  item: Ingredient;
  mode: (typeof MODES)[number]['value'];
  percent: Decimal | null;
  price: Decimal | null;
}

export const newTrial = (item: Ingredient): Trial => ({
  item,
  mode: item.pack ? 'up' : 'price',
  percent: '10',
  price: item.pack?.price ?? null,
});

function problemWith({ mode, percent, price }: Trial): string | undefined {
  const amount = exact((mode === 'price' ? price : percent) ?? '0');
  if (amount.lt(0)) return 'Must be 0 or more';
  return mode === 'down' && amount.gt(100) ? 'Must be 100 or less' : undefined;
}

export function trialPrice(trial: Trial): Omit<TrialPrice, 'inventoryItemId'> {
  const { item, mode, percent, price } = trial;
  if (problemWith(trial)) return {};
  if (mode !== 'price')
    return {
      percent: toDecimal(exact(percent ?? '0').mul(mode === 'up' ? 1 : -1)),
    };
  return price
    ? { pack: { ...(item.pack ?? packOfOne(item.unit, price)), price } }
    : {};
}

interface Props {
  trial: Trial;
  onChange: (trial: Trial) => void;
  onRemove: () => void;
}

export function TrialCard({ trial, onChange, onRemove }: Props): ReactElement {
  const { currency } = useBusiness();
  const { item, mode } = trial;
  const { pack } = atTrialPrice(item, trialPrice(trial));
  const box = {
    error: problemWith(trial),
    hint: pack ? `Would be ${formatPack(pack, currency)}` : undefined,
  };
  return (
    <Card>
      <ListRow
        title={item.name}
        subtitle={
          item.pack ? `Now ${formatPack(item.pack, currency)}` : 'No price yet'
        }
        actions={
          <IconButton
            icon={X}
            variant="quiet"
            label={`Remove ${item.name}`}
            onPress={onRemove}
          />
        }
      />
      {item.pack && (
        <Segmented
          label="Change"
          options={MODES}
          value={mode}
          onChange={(chosen) => onChange({ ...trial, mode: chosen })}
        />
      )}
      {mode === 'price' ? (
        <MoneyBox
          {...box}
          label={`Price of ${formatAmount(item.pack?.quantity ?? '1', item.pack?.unit ?? item.unit)}`}
          value={trial.price}
          onChange={(price) => onChange({ ...trial, price })}
        />
      ) : (
        <NumberBox
          {...box}
          label="By"
          suffix="%"
          value={trial.percent}
          onChange={(percent) => onChange({ ...trial, percent })}
        />
      )}
    </Card>
  );
}
