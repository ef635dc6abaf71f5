import {
  STARTER_KINDS,
  type CreateSchedule,
  type StarterKind,
} from '../contracts/maintenance';
import type { CalendarDate } from '../dates';
import { fold } from '../text';
import { addIntervals } from './schedule';

interface Starter {
  label: string;
  /** Words in a name or category that suggest it. */
  hint: RegExp;
  schedules: Required<Omit<CreateSchedule, 'firstDue'>>[];
}

/** Common practice, as a starting point: the maker's manual overrules it. */
export const STARTERS: Record<StarterKind, Starter> = {
  espresso_machine: {
    label: 'Espresso machine',
    hint: /espresso|coffee machine/,
    schedules: [
      {
        title: 'Backflush with detergent',
        kind: 'cleaning',
        every: 1,
        period: 'day',
        mode: 'fixed',
        instructions:
          'Put a little detergent in the blind basket. Run each group for 10 seconds, five times. Rinse the basket and repeat with water only.',
      },
      {
        title: 'Soak screens, baskets and steam tips',
        kind: 'cleaning',
        every: 1,
        period: 'week',
        mode: 'fixed',
        instructions:
          'Soak the metal parts in hot water and detergent for 20 minutes, keeping handles dry. Scrub and rinse well.',
      },
      {
        title: 'Replace group gaskets',
        kind: 'service',
        every: 3,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'With the machine off and cool, prise out each gasket, clean its groove and press in a new one.',
      },
      {
        title: 'Technician’s service',
        kind: 'service',
        every: 12,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Have the boiler checked for scale, and the safety valve, pump pressure and steam valves tested.',
      },
    ],
  },
  grinder: {
    label: 'Grinder',
    hint: /grinder/,
    schedules: [
      {
        title: 'Wash the hopper and brush the chute',
        kind: 'cleaning',
        every: 1,
        period: 'week',
        mode: 'fixed',
        instructions:
          'Unplug it. Empty the hopper, wash it and let it dry fully. Brush the old grounds out of the chute.',
      },
      {
        title: 'Clean the burrs',
        kind: 'cleaning',
        every: 1,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Run cleaning tablets through, then a dose of beans to throw away. Dial in again.',
      },
      {
        title: 'Check the burrs for wear',
        kind: 'inspection',
        every: 6,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Unplug it and open the chamber. Replace the burrs if the edges are dull or a dose takes longer than it did.',
      },
    ],
  },
  water_filter: {
    label: 'Water filter',
    hint: /water|filter|softener/,
    schedules: [
      {
        title: 'Test the water’s hardness',
        kind: 'inspection',
        every: 1,
        period: 'month',
        mode: 'fixed',
        instructions:
          'Test water from after the filter with a strip. Change the cartridge early if it is harder than the espresso machine allows.',
      },
      {
        title: 'Change the cartridge',
        kind: 'service',
        every: 6,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Shut off the water and release the pressure. Fit the new cartridge, flush it as its label says and write the date on it.',
      },
    ],
  },
  fridge: {
    label: 'Fridge',
    hint: /fridge|refrigerat|cooler|chiller/,
    schedules: [
      {
        title: 'Check the temperature',
        kind: 'inspection',
        every: 1,
        period: 'day',
        mode: 'fixed',
        instructions:
          'It should read 4 °C (40 °F) or colder. If it is warmer, move the milk and report a fault.',
      },
      {
        title: 'Clean the shelves and door seal',
        kind: 'cleaning',
        every: 1,
        period: 'week',
        mode: 'fixed',
        instructions:
          'Empty it, wash the shelves and seal with food-safe cleaner, and throw out anything past its date.',
      },
      {
        title: 'Clean the condenser',
        kind: 'cleaning',
        every: 3,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Unplug it, then brush or vacuum the dust off the coil and its grille.',
      },
    ],
  },
  generator: {
    label: 'Generator',
    hint: /generator/,
    schedules: [
      {
        title: 'Check the oil and fuel line',
        kind: 'inspection',
        every: 1,
        period: 'week',
        mode: 'fixed',
        instructions:
          'With the engine cold and level, read the dipstick and top up. Look over the fuel line for cracks and damp spots.',
      },
      {
        title: 'Change the oil and clean the air filter',
        kind: 'service',
        every: 1,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'Drain the oil while warm and refill with the grade in the manual. Change it sooner if the manual’s running hours are up.',
      },
      {
        title: 'Replace the spark plug',
        kind: 'service',
        every: 6,
        period: 'month',
        mode: 'from_completion',
        instructions:
          'With the engine cold, fit a plug with the gap in the manual, and brush out the spark arrester.',
      },
    ],
  },
};

/** Daily care starts today, and the rest one interval on. */
export function starterSchedules(
  starter: StarterKind,
  today: CalendarDate,
): Required<CreateSchedule>[] {
  return STARTERS[starter].schedules.map((schedule) => ({
    ...schedule,
    firstDue: schedule.period === 'day' ? today : addIntervals(today, schedule),
  }));
}

/** The last hint wins, since an "espresso grinder" is a grinder. */
export function suggestStarter(description: string): StarterKind | undefined {
  const text = fold(description);
  const position = (kind: StarterKind): number =>
    text.search(STARTERS[kind].hint);
  return STARTER_KINDS.filter((kind) => position(kind) >= 0).sort(
    (a, b) => position(b) - position(a),
  )[0];
}
