import type { BusinessProfile, Self } from '../contracts/account';
import type { EquipmentDetail, Fault } from '../contracts/equipment';
import type { MaintenanceLog } from '../contracts/maintenance';
import { dateAt, formatDate, formatInstant, type CalendarDate } from '../dates';
import {
  CLAIM_LABELS,
  COVER_LABELS,
  describeCoverage,
  LOG_LABELS,
} from '../equipment';
import { formatMoney, NO_FIGURE } from '../numbers';
import {
  badge,
  detail,
  facts,
  html,
  note,
  paragraph,
  photo,
  printPage,
  section,
  table,
  type Content,
  type InlinePhotos,
} from '../reports';

export interface ClaimFile {
  business: Pick<BusinessProfile, 'name' | 'currency' | 'timeZone'>;
  claimant: Pick<Self, 'name' | 'email' | 'phone'>;
  today: CalendarDate;
  machine: EquipmentDetail;
  fault: Fault;
  /** Newest first. */
  logs: readonly MaintenanceLog[];
  photos: InlinePhotos;
}

const CSS = `
.photos img { height: 56mm; max-width: 100%; margin: 6pt 6pt 0 0; object-fit: contain; vertical-align: top; }
`;

const NOT_RECORDED = 'Not recorded';

function machineSection({ machine, business }: ClaimFile): Content {
  const { purchaseDate, purchasePrice } = machine;
  return section(
    'Equipment',
    facts([
      ['Name', machine.name],
      [
        'Make and model',
        [machine.make, machine.model].filter(Boolean).join(' ') || NOT_RECORDED,
      ],
      ['Serial number', machine.serial ?? NOT_RECORDED],
      ['Bought on', purchaseDate ? formatDate(purchaseDate) : NOT_RECORDED],
      ['Bought from', machine.vendorName],
      [
        'Purchase price',
        purchasePrice && formatMoney(purchasePrice, business.currency),
      ],
    ]),
  );
}

function faultSection({ fault, logs, business, photos }: ClaimFile): Content {
  const { coverage, resolvedAt } = fault;
  const repair = logs.find(({ id }) => id === fault.repairLogId);
  const tone =
    coverage.parts && coverage.labour
      ? 'good'
      : coverage.parts || coverage.labour
        ? 'warning'
        : 'bad';
  const outcome = repair
    ? `Repaired ${formatDate(repair.date)}`
    : resolvedAt &&
      `Closed ${formatDate(dateAt(resolvedAt, business.timeZone))}`;
  return section(
    'Fault',
    facts([
      ['Happened on', formatDate(fault.date)],
      [
        'Reported',
        [
          formatInstant(fault.reportedAt, business.timeZone),
          detail(`by ${fault.authorName}`),
        ],
      ],
      ['On that day', badge(describeCoverage(coverage), tone)],
      ['Outcome', outcome ?? 'Not repaired yet'],
      [
        'Cost of the repair',
        repair?.cost && formatMoney(repair.cost, business.currency),
      ],
      ['Repaired by', repair?.vendorName],
    ]),
    fault.note && [html`<h3>What went wrong</h3>`, paragraph(fault.note)],
    html`<div class="photos">
      ${fault.photoKeys.map((key, at) => photo(photos, key, `Fault photo ${at + 1}`))}
    </div>`,
  );
}

function coverSection({ machine, fault }: ClaimFile): Content {
  const rows = machine.covers.map((cover) => {
    const start = cover.startDate ?? machine.purchaseDate;
    return [
      [
        html`<b>${COVER_LABELS[cover.kind]}</b>`,
        detail(cover.provider),
        cover.terms && note(cover.terms),
      ],
      start ? formatDate(start) : NO_FIGURE,
      cover.lastDay ? formatDate(cover.lastDay) : 'Lifetime',
      fault.coverage.coverIds.includes(cover.id)
        ? badge('In force', 'good')
        : badge('Not in force', 'bad'),
    ];
  });
  const columns = [
    { label: 'Cover' },
    { label: 'From', width: '28mm' },
    { label: 'Until', width: '28mm' },
    { label: 'On the day', width: '28mm' },
  ];
  return section(
    'Warranty',
    rows.length > 0 ? table({ columns, rows }) : note('No cover is recorded.'),
  );
}

function historySection({ logs }: ClaimFile): Content {
  const rows = logs.map((log) => [
    formatDate(log.date),
    LOG_LABELS[log.kind],
    log.description,
    log.vendorName ?? log.authorName,
  ]);
  const columns = [
    { label: 'Date', width: '28mm' },
    { label: 'Kind', width: '24mm' },
    { label: 'Work done' },
    { label: 'By', width: '42mm' },
  ];
  return section(
    'Service history',
    rows.length > 0
      ? table({ columns, rows })
      : note('No service is recorded.'),
  );
}

/** What a warranty provider asks for, about one fault. */
export function claimPage(file: ClaimFile): string {
  const { business, claimant, fault, today } = file;
  return printPage({
    title: 'Warranty claim',
    businessName: business.name,
    subtitle: `Prepared ${formatDate(today)}`,
    css: CSS,
    body: [
      facts([
        [
          'Contact',
          [claimant.name, detail(claimant.email), detail(claimant.phone)],
        ],
        ['Claim reference', fault.claim?.reference],
        ['Claim state', fault.claim && CLAIM_LABELS[fault.claim.state]],
      ]),
      machineSection(file),
      faultSection(file),
      coverSection(file),
      historySection(file),
    ],
  });
}
