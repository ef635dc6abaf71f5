import { addCosts, type Cost, type Coster } from '@coffee-cart/core/costing';
import { ZERO } from '@coffee-cart/core/numbers';
import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWatch } from 'react-hook-form';
import { lineIn, type RowsValues, type RowValues } from './rows';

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

export type CostsOf = (columnKey: string) => ColumnCosts;

const Costs = createContext<CostsOf>(() => NOTHING_YET);

interface Props {
  coster: Coster;
  children: ReactNode;
}

/** Works a column out when it is first asked for. */
function costColumns(coster: Coster, rows: readonly RowValues[]): CostsOf {
  const known = new Map<string, ColumnCosts>();
  function workOut(key: string): ColumnCosts {
    const cells = rows.map((row) => {
      const line = lineIn(row, key);
      return line && coster.line(line);
    });
    const filled = cells.filter((cell) => cell !== null);
    const costs =
      filled.length > 0 ? { ...addCosts(filled), cells } : NOTHING_YET;
    known.set(key, costs);
    return costs;
  }
  return (key) => known.get(key) ?? workOut(key);
}

/** Each column's costs as they stand in the form, at every keystroke. */
export function useCostsNow(coster: Coster): CostsOf {
  const rows = useWatch<RowsValues, 'rows'>({ name: 'rows' });
  return useMemo(() => costColumns(coster, rows), [coster, rows]);
}

/** The figures among the fields, which redraw just after the keystroke and its totals. */
export function LiveCosts({ coster, children }: Props): ReactElement {
  return (
    <Costs value={useDeferredValue(useCostsNow(coster))}>{children}</Costs>
  );
}

export const useLiveCosts = (): CostsOf => use(Costs);
