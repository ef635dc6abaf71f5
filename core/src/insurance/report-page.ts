import type { BusinessProfile } from '../contracts/account';
import type {
  InsuranceReport,
  InsuredGroup,
  InsuredItem,
  InsuredMachine,
} from '../contracts/reports';
import { formatDate } from '../dates';
import { VALUE_BASIS_LABELS } from '../equipment';
import { formatMoney, NO_FIGURE, type Decimal } from '../numbers';
import {
  badge,
  detail,
  figures,
  html,
  note,
  photo,
  printPage,
  section,
  table,
  type Column,
  type Content,
  type InlinePhotos,
} from '../reports';
import { formatCostPer } from '../stock';
import { countOf } from '../text';
import { formatAmount } from '../units';

const CSS = `
td img { display: block; width: 24mm; height: 18mm; object-fit: contain; object-position: left; }
.grand-total {
  display: flex; justify-content: space-between; margin: 12pt 0 8pt; padding: 8pt 6pt;
  border-top: 2pt solid; font-size: 13pt; font-weight: 700; break-before: avoid; break-inside: avoid;
}
`;

const PHOTO: Column = { label: 'Photo', width: '28mm' };
const VALUE: Column = { label: 'Value', numeric: true, width: '32mm' };
const MACHINE_COLUMNS: Column[] = [
  PHOTO,
  { label: 'Equipment' },
  { label: 'Serial number', width: '34mm' },
  { label: 'Purchase', width: '36mm' },
  VALUE,
];
const ITEM_COLUMNS: Column[] = [
  PHOTO,
  { label: 'Item' },
  { label: 'Quantity', numeric: true, width: '34mm' },
  { label: 'Unit cost', numeric: true, width: '32mm' },
  VALUE,
];

function valueCell(value: Decimal | null, currency: string): Content {
  return value === null
    ? badge('Not valued', 'warning')
    : html`<b>${formatMoney(value, currency)}</b>`;
}

function machineCells(machine: InsuredMachine, currency: string): Content[] {
  const { make, model, purchaseDate, valueBasis } = machine;
  return [
    [
      html`<b>${machine.name}</b>`,
      detail([make, model].filter(Boolean).join(' ')),
      detail(machine.location),
    ],
    machine.serial ?? NO_FIGURE,
    [
      formatMoney(machine.purchasePrice, currency),
      detail(purchaseDate && formatDate(purchaseDate)),
      detail(machine.vendorName),
    ],
    [
      valueCell(machine.value, currency),
      detail(valueBasis && VALUE_BASIS_LABELS[valueBasis]),
    ],
  ];
}

function itemCells(item: InsuredItem, currency: string): Content[] {
  const { quantity, unit, unitCost } = item;
  return [
    [html`<b>${item.name}</b>`, detail(item.category)],
    formatAmount(quantity, unit),
    unitCost === null ? NO_FIGURE : formatCostPer(unitCost, unit, currency),
    valueCell(item.value, currency),
  ];
}

export function insurancePage(
  { asOf, equipment, inventory, total }: InsuranceReport,
  { name: businessName, currency }: Pick<BusinessProfile, 'name' | 'currency'>,
  photos: InlinePhotos,
): string {
  function listing<Line extends InsuredMachine | InsuredItem>(
    title: string,
    { lines, subtotal }: InsuredGroup<Line>,
    columns: Column[],
    cellsOf: (line: Line, currency: string) => Content[],
  ): Content {
    if (lines.length === 0) return section(title, note('None recorded.'));
    const rows = lines.map((line) => [
      line.photoKey
        ? photo(photos, line.photoKey, line.name)
        : detail('No photo'),
      ...cellsOf(line, currency),
    ]);
    const total = [
      '',
      `${title} subtotal`,
      '',
      '',
      formatMoney(subtotal, currency),
    ];
    return section(
      `${title} (${lines.length})`,
      table({ columns, rows, total }),
    );
  }

  const unvalued = equipment.unvaluedCount + inventory.unvaluedCount;
  return printPage({
    title: 'Insurance report',
    businessName,
    subtitle: `Values as of ${formatDate(asOf)}, in ${currency}`,
    css: CSS,
    body: [
      figures([
        ['Equipment', formatMoney(equipment.subtotal, currency)],
        ['Inventory', formatMoney(inventory.subtotal, currency)],
        ['Total value', formatMoney(total, currency)],
      ]),
      unvalued > 0 &&
        note(
          `The totals leave out ${countOf(unvalued, 'record')} with no known value, marked “Not valued”.`,
        ),
      listing('Equipment', equipment, MACHINE_COLUMNS, machineCells),
      listing('Inventory', inventory, ITEM_COLUMNS, itemCells),
      html`<div class="grand-total">
        <span>Total value</span><span>${formatMoney(total, currency)}</span>
      </div>`,
      note(
        'Depreciation is straight-line, by whole months. Inventory is valued at its latest purchase price. Retired equipment is left out. Totals are added up before rounding.',
      ),
    ],
  });
}
