import { summarizeRuns } from '@coffee-cart/core/checklists';
import type {
  ChecklistRun,
  ChecklistSummary,
} from '@coffee-cart/core/contracts/checklists';
import type { DocumentsSummary } from '@coffee-cart/core/contracts/documents';
import type {
  Equipment,
  MachineDown,
  ReportFault,
} from '@coffee-cart/core/contracts/equipment';
import type { CartEvent } from '@coffee-cart/core/contracts/events';
import type { Home } from '@coffee-cart/core/contracts/home';
import type {
  AdjustStock,
  InventoryItem,
  StockSummary,
} from '@coffee-cart/core/contracts/inventory';
import type { CareTask } from '@coffee-cart/core/contracts/maintenance';
import { dateAt, type CalendarDate } from '@coffee-cart/core/dates';
import { isLow, withAdjustments } from '@coffee-cart/core/stock';
import type { QueueEntry } from '../../offline/queue-entry';

/** What this device knows, and the last reply from the server may not. */
export interface News {
  today: CalendarDate;
  timeZone: string;
  /** Today's runs, when they are newer than the reply. */
  runs?: ChecklistRun[];
  /** The stock list and the taps that it lacks, when the reply lacks some too. */
  stock?: { items: InventoryItem[]; taps: QueueEntry<AdjustStock>[] };
  /** Care as it stands with what was logged here. */
  tasks: CareTask[];
  faults: QueueEntry<ReportFault>[];
  machines: Equipment[];
  events: CartEvent[];
}

function checklistsOf(home: Home, { runs, today }: News): ChecklistSummary {
  if (runs) return summarizeRuns(runs);
  if (home.date >= today) return home.checklists;
  const { total, lists } = home.checklists;
  return { done: 0, total, lists: lists.map((list) => ({ ...list, done: 0 })) };
}

const shareLeft = ({ quantity, reorderLevel }: InventoryItem): number =>
  Number(quantity) / Number(reorderLevel) || 0;

function stockOf(home: Home, { stock }: News): StockSummary {
  if (!stock) return home.stock;
  const tapped = new Map<string | undefined, AdjustStock[]>();
  for (const { subjectId, body } of stock.taps)
    tapped.set(subjectId, [...(tapped.get(subjectId) ?? []), body]);
  const low = stock.items
    .map((item) => withAdjustments(item, tapped.get(item.id) ?? []))
    .filter(isLow)
    .sort((a, b) => shareLeft(a) - shareLeft(b));
  return { itemCount: stock.items.length, lowCount: low.length, low };
}

function machinesDown(home: Home, { faults, machines }: News): MachineDown[] {
  const down = [...home.equipment.down];
  for (const { subjectId, body, queuedAt } of faults) {
    const machine = machines.find(({ id }) => id === subjectId);
    if (!machine || down.some(({ id }) => id === subjectId)) continue;
    down.push({
      id: machine.id,
      name: machine.name,
      status: 'needs_repair',
      since: new Date(queuedAt).toISOString(),
      reason: body.note ?? '',
    });
  }
  return down;
}

function documentsOf(home: Home, { today }: News): DocumentsSummary {
  const items = home.documents.items.map((item) =>
    item.expiryDate < today ? { ...item, status: 'expired' as const } : item,
  );
  const expired = items.filter(({ status }) => status === 'expired').length;
  return { expired, expiring: items.length - expired, items };
}

function nextEvent(home: Home, news: News): Home['events']['next'] {
  const { next } = home.events;
  const isAhead = ({ end }: Pick<CartEvent, 'end'>): boolean =>
    dateAt(end, news.timeZone) >= news.today;
  return next && (isAhead(next) ? next : (news.events.find(isAhead) ?? null));
}

/** Home as the server would give it now, as far as this device can tell. */
export function catchUp(home: Home, news: News): Home {
  const { today } = news;
  const { equipment, dailyLog } = home;
  return {
    ...home,
    date: today,
    checklists: checklistsOf(home, news),
    dailyLog: home.date >= today ? dailyLog : { date: today, log: null },
    stock: stockOf(home, news),
    equipment: {
      ...equipment,
      down: machinesDown(home, news),
      careDue: news.tasks.filter(({ nextDue }) => nextDue <= today),
      coversEnding: equipment.coversEnding.filter(
        ({ lastDay }) => lastDay >= today,
      ),
    },
    documents: documentsOf(home, news),
    events: { next: nextEvent(home, news) },
  };
}
