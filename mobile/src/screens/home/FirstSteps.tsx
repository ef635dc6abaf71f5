import type { Home } from '@coffee-cart/core/contracts/home';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Icon } from '../../components/icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import type { Destination } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { setDraft, useDraft } from '../../offline/drafts';

interface Step {
  title: string;
  why: string;
  icon: Icon;
  to: Destination;
  isDone: (home: Home) => boolean;
}

const STEPS: Step[] = [
  {
    title: 'Add your stock',
    why: 'Beans, milk and cups, with what you pay',
    icon: Package,
    to: ['StockItemForm'],
    isDone: ({ stock }) => stock.itemCount > 0,
  },
  {
    title: 'Cost a drink',
    why: 'See what it costs to make, and its margin',
    icon: Coffee,
    to: ['DrinkForm'],
    isDone: ({ menu }) => menu.drinkCount > 0,
  },
  {
    title: 'Register your equipment',
    why: 'Warranties, care and repairs in one place',
    icon: Wrench,
    to: ['EquipmentForm'],
    isDone: ({ equipment }) => equipment.count > 0,
  },
  {
    title: 'Set up checklists',
    why: 'Opening and closing, ready to adapt',
    icon: ClipboardCheck,
    to: ['Checklists'],
    isDone: ({ checklists }) => checklists.total > 0,
  },
  {
    title: 'Invite your team',
    why: 'They sign in with a link, no password',
    icon: Users,
    to: ['InviteMember'],
    isDone: ({ memberCount = 0 }) => memberCount > 1,
  },
];

const HIDDEN = 'first-steps-hidden';

/** Leads a new owner through setting up, until it is done or hidden. */
export function FirstSteps({ home }: { home: Home }): ReactElement | null {
  const { open } = useNav();
  const hidden = useDraft<boolean>(HIDDEN);
  if (hidden || STEPS.every(({ isDone }) => isDone(home))) return null;
  return (
    <Card rows title="First steps">
      {STEPS.map(({ title, why, icon, to, isDone }) =>
        isDone(home) ? (
          <ListRow
            key={title}
            icon={Check}
            tone="success"
            title={title}
            subtitle="Done"
          />
        ) : (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            subtitle={why}
            onPress={() => open(...to)}
          />
        ),
      )}
      <Row spread wrap gap="none">
        <Button
          label="Start from a spreadsheet"
          variant="text"
          compact
          onPress={() => open('Imports')}
        />
        <Button
          label="Hide"
          aria-label="Hide first steps"
          variant="quiet"
          compact
          onPress={() => setDraft(HIDDEN, true)}
        />
      </Row>
    </Card>
  );
}
