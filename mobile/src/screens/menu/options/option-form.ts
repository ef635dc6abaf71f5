import type {
  CreateMenuOption,
  MenuOption,
  NamedSource,
} from '@coffee-cart/core/contracts/menu';
import { sourceOf } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import { optionWrites } from '../../../api/menu';
import { describeRows, linesIn, toRows, type RowsValues } from '../editor/rows';
import type { RecipeKind } from '../editor/use-recipe-form';

export interface OptionValues extends RowsValues {
  kind: 'swap' | 'add_on';
  name: string;
  upcharge: Decimal | null;
  from: NamedSource | null;
  to: NamedSource | null;
}

export const optionKind: RecipeKind<
  MenuOption,
  OptionValues,
  CreateMenuOption
> = {
  noun: 'option',
  listOf: (book) => book.options,
  writes: optionWrites,
  toValues: (option) => ({
    kind: option && !option.swap ? 'add_on' : 'swap',
    name: option?.name ?? '',
    upcharge: option?.upcharge ?? null,
    from: option?.swap?.from ?? null,
    to: option?.swap?.to ?? null,
    rows: toRows(option ? [option] : []),
  }),
  toInput: ({ kind, name, upcharge, from, to, rows }) => {
    const swap =
      kind === 'swap' && from && to
        ? { from: sourceOf(from), to: sourceOf(to) }
        : null;
    return {
      name,
      upcharge: upcharge ?? '0',
      swap,
      lines: swap ? [] : linesIn(rows),
    };
  },
  describe: ({ kind, name, upcharge, from, to, rows }, { money }) => [
    name,
    `Upcharge ${money(upcharge)}`,
    ...(kind === 'swap'
      ? [`${to?.name} instead of ${from?.name}`]
      : describeRows(rows)),
  ],
};
