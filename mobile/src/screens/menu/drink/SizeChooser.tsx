import type { MenuItem, MenuSize } from '@coffee-cart/core/contracts/menu';
import type { ReactElement } from 'react';
import { Chips } from '../../../components/Chips';
import { Segmented } from '../../../components/Segmented';

const MOST_SEGMENTS = 4;

/** The size of that name, or else the first. */
export function sizeNamed(drink: MenuItem, name: string | undefined): MenuSize {
  return (
    drink.sizes.find((size) => size.name === name) ??
    drink.sizes[0] ?? { ...drink, name: '' }
  );
}

interface Props {
  drink: MenuItem;
  size: MenuSize;
  onChange: (name: string) => void;
}

export function SizeChooser({
  drink: { sizes },
  size,
  onChange,
}: Props): ReactElement | null {
  if (sizes.length < 2) return null;
  const Chooser = sizes.length > MOST_SEGMENTS ? Chips : Segmented;
  return (
    <Chooser
      label="Size"
      options={sizes.map(({ name }) => ({ value: name, label: name }))}
      value={size.name}
      onChange={onChange}
    />
  );
}
