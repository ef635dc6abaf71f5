import type { EquipmentStatus } from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type {
  ColumnReader,
  Columns,
  FieldsOf,
  Layout,
} from '../reading/column';
import { dates } from '../reading/dates';
import { lengthsInMonths } from '../reading/numbers';
import { names, oneOf, paragraphs, serials, words } from '../reading/texts';
import { CATEGORY_HEADERS, id, money, vendor } from './shared';

export const LIFETIME = 'lifetime';

const LENGTH = /^[\d.,]+ ?(y|yrs?|years?|m|mos?|mths?|months?)$|^\d{1,3}$/i;

/** A warranty column may mix last days, lengths in months and "lifetime". */
const warranties: ColumnReader<CalendarDate | number> = (cells, context) => {
  const kinds = cells.map((cell) => {
    if (`${cell}`.toLowerCase() === LIFETIME) return LIFETIME;
    return LENGTH.test(`${cell}`) || /^\d{1,2}[.,]\d$/.test(`${cell}`)
      ? 'length'
      : 'date';
  });
  const only = (kind: string) =>
    cells.map((cell, position) =>
      kinds[position] === kind && `${cell}` !== '0' ? cell : '',
    );
  const lengths = lengthsInMonths(only('length'), context);
  const ends = dates(only('date'), context);
  return kinds.map((kind, position) =>
    kind === LIFETIME ? LIFETIME : (ends[position] ?? lengths[position]),
  );
};

const columns = {
  name: {
    label: 'Name',
    alsoCalled: 'equipment, asset, machine, item, title, product, description',
    read: names,
  },
  category: {
    label: 'Category',
    alsoCalled: `${CATEGORY_HEADERS}, type, kind`,
    read: words,
  },
  make: {
    label: 'Make',
    alsoCalled: 'manufacturer, brand, maker',
    read: words,
  },
  model: {
    label: 'Model',
    alsoCalled: 'model name, model number',
    read: words,
  },
  serial: {
    label: 'Serial number',
    alsoCalled: 'serial, serial num, sn',
    read: serials,
  },
  location: {
    label: 'Location',
    alsoCalled: 'cart, site, place, room, default location',
    read: words,
  },
  status: {
    label: 'Status',
    read: oneOf<EquipmentStatus>([
      [
        'active',
        'active, in use, in service, working, ok, good, operational, available, deployed, ready to deploy',
      ],
      [
        'needs_repair',
        'needs repair, broken, faulty, damaged, down, out of order, out of service',
      ],
      [
        'in_repair',
        'in repair, under repair, out for repair, being repaired, in maintenance',
      ],
      [
        'retired',
        'retired, archived, disposed, sold, scrapped, lost, stolen, inactive',
      ],
    ]),
  },
  purchaseDate: {
    label: 'Purchase date',
    alsoCalled:
      'date purchased, date of purchase, purchased, purchased on, bought, bought on, date bought, acquired, date acquired, acquisition date, purchase time, date',
    read: dates,
  },
  purchasePrice: {
    label: 'Purchase price',
    alsoCalled:
      'purchase cost, price paid, paid, original cost, acquisition cost, price, cost',
    read: money,
  },
  warrantyEnd: {
    label: 'Warranty end',
    alsoCalled:
      'warranty ends, warranty end date, warranty expiry, warranty expiry date, warranty expires, warranty expiration, warranty expiration date, warranty until, warranty date',
    read: warranties,
  },
  warrantyLength: {
    label: 'Warranty length',
    alsoCalled:
      'warranty months, warranty years, warranty period, warranty term, warranty',
    read: warranties,
  },
  currentValue: {
    label: 'Current value',
    alsoCalled:
      'valuation, estimated value, market value, insured value, value',
    read: money,
  },
  usefulLifeMonths: {
    label: 'Useful life (months)',
    alsoCalled:
      'useful life years, useful life, life months, life years, lifespan',
    read: lengthsInMonths,
  },
  salvageValue: {
    label: 'Salvage value',
    alsoCalled: 'salvage, residual value, scrap value',
    read: money,
  },
  vendor,
  notes: {
    label: 'Notes',
    alsoCalled: 'note, comments, comment, remarks, description',
    read: paragraphs,
  },
  id,
} satisfies Columns;

export type EquipmentFields = FieldsOf<typeof columns>;

export const equipmentLayout: Layout<typeof columns> = {
  columns,
  prefixes: 'asset, equipment, machine, item, cf, hb',
  sheetName: /equipment|asset|machine/i,
};
