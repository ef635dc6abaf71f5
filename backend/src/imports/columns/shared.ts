import type { Column } from '../reading/column';
import { unitSizes } from '../reading/amounts';
import { numbers } from '../reading/numbers';
import { words } from '../reading/texts';

export const money = numbers();

/** Written by exports, so that a renamed or same-named row finds its record. */
export const id = { label: 'App ID', read: words } satisfies Column;

export const vendor = {
  label: 'Vendor',
  alsoCalled:
    'supplier, vendor name, supplier name, bought from, purchased from, purchase from, seller, store, distributor',
  read: words,
} satisfies Column;

export const CATEGORY_HEADERS =
  'cat, category name, group, section, department';

export const UNIT_HEADERS =
  'units, uom, unit of measure, unit of measurement, measure, measurement, meas';

export const densities = numbers({ positive: true, most: '25' });

export const sizes = { label: 'Unit sizes', read: unitSizes } satisfies Column;
