import type { Home } from '@coffee-cart/core/contracts/home';
import { formatMargin } from '@coffee-cart/core/costing';
import { describeDay } from '@coffee-cart/core/dates';
import { describeDue, STATUS_LABELS } from '@coffee-cart/core/equipment';
import { countOf, listNames } from '@coffee-cart/core/text';
import type { Destination } from '../../navigation/routes';
import type { Tone } from '../../theme';

interface Concern {
  title: string;
  detail: string;
  tone: Tone;
  action: string;
  to: Destination;
}

/** Names a few of a total, of which the reply may hold only the first. */
function nameSome(names: string[], total = names.length): string {
  return listNames(
    [...names, ...Array<string>(total - names.length).fill('')],
    Math.min(names.length, 2),
  );
}

function machinesDown({ equipment: { down } }: Home): Concern | undefined {
  const [first] = down;
  if (!first) return undefined;
  const concern = { tone: 'danger', action: 'View' } as const;
  return down.length === 1
    ? {
        ...concern,
        title: `${first.name}: ${STATUS_LABELS[first.status].toLowerCase()}`,
        detail: first.reason,
        to: ['EquipmentDetail', { id: first.id }],
      }
    : {
        ...concern,
        title: `${down.length} machines are down`,
        detail: nameSome(down.map(({ name }) => name)),
        to: ['Equipment', { show: 'down' }],
      };
}

function documentsThatAre(status: 'expired' | 'expiring') {
  return ({ documents, date: today }: Home): Concern | undefined => {
    const items = documents.items.filter((item) => item.status === status);
    const [first] = items;
    return (
      first && {
        title: `${countOf(items.length, 'document')} ${status}`,
        detail:
          items.length === 1
            ? `${first.title}, ${describeDay(first.expiryDate, today)}`
            : nameSome(items.map(({ title }) => title)),
        tone: status === 'expired' ? 'danger' : 'warning',
        action: 'Renew',
        to: ['Documents'],
      }
    );
  };
}

function lowStock({ stock: { low, lowCount } }: Home): Concern | undefined {
  if (lowCount === 0) return undefined;
  return {
    title: `${countOf(lowCount, 'item')} low on stock`,
    detail: nameSome(
      low.map(({ name }) => name),
      lowCount,
    ),
    tone: low.some(({ quantity }) => Number(quantity) === 0)
      ? 'danger'
      : 'warning',
    action: 'Check',
    to: ['Stock', { show: 'low' }],
  };
}

function careDue({
  equipment: { careDue: tasks },
  date: today,
}: Home): Concern | undefined {
  const [first] = tasks;
  return (
    first && {
      title: `${countOf(tasks.length, 'care task')} due`,
      detail: `${first.title}, ${first.equipmentName}: ${describeDue(first.nextDue, today).toLowerCase()}`,
      tone: 'warning',
      action: 'Start',
      to: ['Today'],
    }
  );
}

function coversEnding({
  equipment: { coversEnding: covers },
  date: today,
}: Home): Concern | undefined {
  const [first] = covers;
  return (
    first && {
      title: `${countOf(covers.length, 'warranty', 'warranties')} ending`,
      detail: `${first.equipmentName}, ${describeDay(first.lastDay, today)}`,
      tone: 'warning',
      action: 'View',
      to:
        covers.length === 1
          ? ['EquipmentDetail', { id: first.equipmentId }]
          : ['Equipment', { show: 'expiring' }],
    }
  );
}

function thinMargins({
  menu: { belowTarget, belowTargetCount },
}: Home): Concern | undefined {
  if (belowTargetCount === 0) return undefined;
  return {
    title: `${countOf(belowTargetCount, 'drink')} below target margin`,
    detail: nameSome(
      belowTarget.map(
        ({ name, marginPercent, targetMarginPercent }) =>
          `${name} ${formatMargin(marginPercent, targetMarginPercent)}`,
      ),
      belowTargetCount,
    ),
    tone: 'orange',
    action: 'Review',
    to: ['Menu', { show: 'below_target' }],
  };
}

const MOST_URGENT_FIRST = [
  machinesDown,
  documentsThatAre('expired'),
  lowStock,
  careDue,
  documentsThatAre('expiring'),
  coversEnding,
  thinMargins,
];

export function concernsOf(home: Home): Concern[] {
  return MOST_URGENT_FIRST.flatMap((find) => find(home) ?? []);
}
