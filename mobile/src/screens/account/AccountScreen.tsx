import { countOf } from '@coffee-cart/core/text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Settings from 'lucide-react-native/icons/settings';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useBusiness, useIsOwner, useMember } from '../../auth/account';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { useWaiting } from '../../offline/outbox';
import { WaitingSheet } from '../../offline/WaitingSheet';
import { RemindersRow } from '../../reminders/RemindersRow';
import { ROLE_NAMES } from '../team/member-labels';
import { SignOutButton } from './SignOutButton';

export default function AccountScreen(): ReactElement {
  const { name, email, role } = useMember();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const { open } = useNav();
  const waiting = useWaiting().length;
  const [listing, setListing] = useState(false);
  return (
    <Screen title="Account" narrow>
      <Card>
        <Row gap="lg">
          <Avatar name={name} size={60} />
          <Stack grow gap="xs">
            <Text variant="subtitle">{name}</Text>
            <Text variant="small" tone="muted">
              {email}
            </Text>
            <Pill
              dot={false}
              tone="primary"
              label={`${ROLE_NAMES[role]} · ${business.name}`}
            />
          </Stack>
        </Row>
      </Card>
      <Card rows>
        <ListRow
          icon={UserPen}
          title="My details"
          subtitle="Name and phone"
          onPress={() => open('Profile')}
        />
        <ListRow
          icon={CalendarClock}
          tone="orange"
          title="My availability"
          subtitle="When you can work each week"
          onPress={() => open('MyAvailability')}
        />
        <ListRow
          icon={CloudUpload}
          tone={waiting > 0 ? 'warning' : 'success'}
          title="Waiting to send"
          subtitle={
            waiting > 0
              ? countOf(waiting, 'change')
              : 'Everything has been sent'
          }
          onPress={() => setListing(true)}
        />
        <RemindersRow />
        {isOwner && (
          <ListRow
            icon={Settings}
            tone="muted"
            title="Settings"
            subtitle="Business profile and point of sale"
            onPress={() => open('Settings')}
          />
        )}
      </Card>
      <SignOutButton />
      {listing && <WaitingSheet onClose={() => setListing(false)} />}
    </Screen>
  );
}
