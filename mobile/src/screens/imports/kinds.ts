import type {
  ExportKind,
  ImportAction,
  ImportKind,
} from '@coffee-cart/core/contracts/imports';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Icon } from '../../components/icon';
import type { Destination } from '../../navigation/routes';
import type { Tone } from '../../theme';

interface Subject {
  title: string;
  summary: string;
  icon: Icon;
  tone: Tone;
}

interface ImportSubject extends Subject {
  /** What one record is called. */
  noun: string;
  tips: string[];
  seeResult: { label: string; to: Destination };
}

export const IMPORTS: Record<ImportKind, ImportSubject> = {
  inventory: {
    title: 'Stock and prices',
    summary: 'A row for each item',
    icon: Package,
    tone: 'blue',
    noun: 'item',
    tips: [
      'Give a price as you pay it: 12 x 32 fl oz for 42.00.',
      'A supplier’s price list works too. You see what it does to your margins first.',
      'Without a quantity column, your stock stays as it is.',
    ],
    seeResult: { label: 'Open stock', to: ['Stock'] },
  },
  menu: {
    title: 'Menu and recipes',
    summary: 'A row for each ingredient',
    icon: Coffee,
    tone: 'orange',
    noun: 'recipe',
    tips: [
      'Import your stock first: ingredients are found by name.',
      'Fill in Size for a drink with several, and Batch yield for a syrup or cold brew.',
      'A list of only drinks and prices leaves their recipes as they are.',
    ],
    seeResult: { label: 'Open the menu', to: ['Menu'] },
  },
  equipment: {
    title: 'Equipment',
    summary: 'A row for each machine',
    icon: Wrench,
    tone: 'primary',
    noun: 'machine',
    tips: [
      'A machine that you already have is found by its serial number, or else its name.',
      'A warranty can be a date, a length such as 2 years, or lifetime.',
    ],
    seeResult: { label: 'Open equipment', to: ['Equipment'] },
  },
};

export const EXPORTS: Record<ExportKind, Subject> = {
  inventory: {
    ...IMPORTS.inventory,
    summary: 'Quantities and costs',
  },
  recipes: {
    ...IMPORTS.menu,
    title: 'Recipes',
    summary: 'Drinks, batches, options',
  },
  'costed-menu': {
    title: 'Costed menu',
    summary: 'Margins of each size',
    icon: Percent,
    tone: 'success',
  },
  equipment: { ...IMPORTS.equipment, summary: 'With warranties and values' },
  maintenance: {
    title: 'Maintenance log',
    summary: 'Every entry, with its cost',
    icon: ClipboardList,
    tone: 'purple',
  },
};

export const ACTIONS: Record<ImportAction, { label: string; tone: Tone }> = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'blue' },
  unchanged: { label: 'Same', tone: 'muted' },
  error: { label: 'Error', tone: 'danger' },
};

export const importTitle = (kind: ImportKind): string =>
  `Import ${IMPORTS[kind].title.toLowerCase()}`;
