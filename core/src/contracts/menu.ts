import type { CalendarDate } from '../dates';
import type { Decimal } from '../numbers';
import type { Unit, UnitSize } from '../units';
import type { Pack } from './inventory';

export const MENU_LIMITS = {
  sizes: 8,
  lines: 50,
  options: 50,
  whatIfPrices: 100,
  targetPercent: '99.9',
} as const;

/** What a line is made of: a stock item or a batch. Exactly one is set. */
export interface Source {
  inventoryItemId?: string | null;
  batchId?: string | null;
}

export interface Line extends Source {
  quantity: Decimal;
  unit: Unit;
}

export interface LineInput extends Source {
  quantity: Decimal;
  /** By default the item's stock unit, or the unit of the batch's yield. */
  unit?: Unit;
}

export interface NamedSource extends Source {
  name: string;
}

export type RecipeLine = Line & NamedSource;

/** Why a cost is unknown. The source is the record to open to fix it. */
export type CostProblem = NamedSource &
  (
    | { kind: 'no_lines' | 'no_price' | 'needs_density' | 'loop' | 'not_found' }
    | { kind: 'needs_size'; unit: Unit }
  );

/** Worst first. `no_price` is a costed drink that sells for 0. */
export const STANDINGS = [
  'incomplete',
  'below_target',
  'no_price',
  'on_target',
] as const;
export type Standing = (typeof STANDINGS)[number];

export interface Margin {
  /** Null while the recipe is incomplete. */
  cost: Decimal | null;
  /** Of the price without tax. Null without a cost or a price. */
  marginPercent: Decimal | null;
  standing: Standing;
}

export interface SizeCosting extends Margin {
  /** The lowest price on the price step that meets the target. */
  suggestedPrice: Decimal | null;
  problems: CostProblem[];
}

/** Only owners get the costing fields. */
export interface MenuSize extends Partial<SizeCosting> {
  /** Empty when the drink comes in one size. */
  name: string;
  price: Decimal;
  lines: RecipeLine[];
}

export interface MenuItem {
  id: string;
  name: string;
  category: string;
  method: string;
  archived: boolean;
  /** Goes up with every save. */
  version: number;
  sizes: MenuSize[];
  optionIds: string[];
  /** `price`, `lines`, `cost` and `marginPercent` repeat the first size's. */
  price: Decimal;
  lines: RecipeLine[];
  cost?: Decimal | null;
  marginPercent?: Decimal | null;
  /** Null follows the business's target. Owners only. */
  targetMarginPercent?: Decimal | null;
}

export interface SizeInput {
  name?: string;
  price?: Decimal;
  lines?: LineInput[];
}

/** Send `sizes`, or `price` and `lines` for the first size alone. */
export interface CreateMenuItem {
  name: string;
  category?: string;
  method?: string;
  price?: Decimal;
  lines?: LineInput[];
  sizes?: SizeInput[];
  optionIds?: string[];
  targetMarginPercent?: Decimal | null;
}

/** A save of an older `version` gets a 409 `stale` with the `current` record. */
export interface Versioned {
  version?: number;
}

export type UpdateMenuItem = Partial<CreateMenuItem & { archived: boolean }> &
  Versioned;

export interface Batch {
  id: string;
  name: string;
  yieldQuantity: Decimal;
  yieldUnit: Unit;
  densityGPerMl: Decimal | null;
  unitSizes: UnitSize[];
  method: string;
  lines: RecipeLine[];
  archived: boolean;
  version: number;
  /** Of the whole yield. Owners only, like `problems`. */
  cost?: Decimal | null;
  problems?: CostProblem[];
}

export interface CreateBatch {
  name: string;
  yieldQuantity?: Decimal;
  yieldUnit?: Unit;
  densityGPerMl?: Decimal | null;
  unitSizes?: UnitSize[];
  method?: string;
  lines?: LineInput[];
}

export type UpdateBatch = Partial<CreateBatch & { archived: boolean }> &
  Versioned;

/** Wherever a size uses `from`, it gets as much of `to` instead. */
export interface Swap<S extends Source = Source> {
  from: S;
  to: S;
}

/** A swap such as oat milk, or an add-on such as an extra shot. */
export interface MenuOption {
  id: string;
  name: string;
  upcharge: Decimal;
  swap: Swap<NamedSource> | null;
  /** What an add-on adds. */
  lines: RecipeLine[];
  version: number;
}

export interface CreateMenuOption {
  name: string;
  upcharge?: Decimal;
  swap?: Swap | null;
  lines?: LineInput[];
}

export type UpdateMenuOption = Partial<CreateMenuOption> & Versioned;

/** One size of a drink whose cost moved. */
export interface CostChange {
  menuItemId: string;
  name: string;
  sizeName: string;
  /** Set when the size moved only as ordered with this option. */
  optionName: string | null;
  price: Decimal;
  targetMarginPercent: Decimal;
  before: Margin;
  after: Margin & { suggestedPrice: Decimal | null };
}

/** A price to try: a `pack`, or a change in `percent` to the current one. */
export interface TrialPrice {
  inventoryItemId: string;
  pack?: Pack;
  percent?: Decimal;
}

export interface WhatIf {
  prices: TrialPrice[];
}

/** Today's recipe at the prices of one day. */
export interface CostPoint {
  date: CalendarDate;
  /** One for each size. */
  costs: (Decimal | null)[];
  /** An ingredient had no price yet, so its first price stands in. */
  estimated: boolean;
}

export interface DrinkMargin {
  id: string;
  name: string;
  /** Of its lowest size. */
  marginPercent: Decimal;
  targetMarginPercent: Decimal;
}

/** The menu's part of Home. Employees get the count and empty lists. */
export interface MenuSummary {
  drinkCount: number;
  incompleteCount: number;
  belowTargetCount: number;
  /** The five furthest below their target. */
  belowTarget: DrinkMargin[];
}
