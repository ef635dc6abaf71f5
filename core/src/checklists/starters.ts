import type { SaveChecklistTemplate } from '../contracts/checklists';

/** Offered to a business that has no checklists yet. */
export const STARTER_CHECKLISTS: readonly SaveChecklistTemplate[] = [
  {
    kind: 'open',
    name: 'Opening',
    steps: [
      'Lock the wheels and level the cart',
      'Fill the fresh water tank and check the waste tank is empty',
      'Connect power and warm up the espresso machine',
      'Set up hand washing and sanitizer',
      'Check the fridge is at 4 °C / 40 °F or colder',
      'Check dates on milk and food',
      'Dial in the grinder and taste a shot',
      'Stock cups, lids and napkins',
      'Count the float and test the card reader',
      'Put out the menu and permit',
    ],
  },
  {
    kind: 'close',
    name: 'Closing',
    steps: [
      'Backflush the groups and soak the portafilters',
      'Purge and clean the steam wands',
      'Empty the hopper and brush out the grinder',
      'Date and chill open milk, or pour it away',
      'Wash pitchers and wipe down every surface',
      'Empty the knock box, bins and waste tank',
      'Update stock',
      'Count the till',
      'Write the daily log',
      'Turn off power and gas, and lock up',
    ],
  },
];
