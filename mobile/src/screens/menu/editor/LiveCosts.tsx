import { addCosts, type Cost, type Coster } from '@coffee-cart/core/costing';
import { ZERO } from '@coffee-cart/core/numbers';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { lineIn, type Column, type RowsValues } from './rows';

export interface ColumnCosts extends Cost {
  /** By row; null where the column has none of it. */
  cells: (Cost | null)[];
}

const NOTHING_YET: ColumnCosts = {
  total: null,
  packaging: ZERO,
  problems: [],
  cells: [],
};

const Costs = createContext<ReadonlyMap<string, ColumnCosts>>(new Map());

interface Props {
  coster: Coster;
  columns: readonly Column[];
  children: ReactNode;
}

/** Costs the form once a keystroke. Only the figures under it redraw, not the fields. */
export function LiveCosts({ coster, columns, children }: Props): ReactElement {
  const rows = useWatch<RowsValues, 'rows'>({ name: 'rows' });
  const costs = columns.map(({ key }): [string, ColumnCosts] => {
    const cells = rows.map((row) => {
      const line = lineIn(row, key);
      return line && coster.line(line);
    });
    const filled = cells.filter((cell) => cell !== null);
    return [
      key,
      filled.length > 0 ? { ...addCosts(filled), cells } : NOTHING_YET,
    ];
  });
  return <Costs value={new Map(costs)}>{children}</Costs>;
}

/** Gives each column's costs by its key. */
export function useLiveCosts(): (key: string) => ColumnCosts {
  const costs = use(Costs);
  return (key) => costs.get(key) ?? NOTHING_YET;
}
