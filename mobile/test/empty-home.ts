import type { Home } from '@coffee-cart/core/contracts/home';
import { dateAt } from '@coffee-cart/core/dates';

const date = dateAt(new Date(), 'UTC');

export const EMPTY_HOME: Home = {
  date,
  checklists: { done: 0, total: 0, lists: [] },
  dailyLog: { date, log: null },
  stock: { itemCount: 0, lowCount: 0, low: [] },
  equipment: { count: 0, down: [], careDue: [], coversEnding: [] },
  menu: {
    drinkCount: 0,
    incompleteCount: 0,
    belowTargetCount: 0,
    belowTarget: [],
  },
  documents: { expired: 0, expiring: 0, items: [] },
  events: { next: null },
  notes: { pinned: [] },
};
