import type { Member } from '@coffee-cart/core/contracts/members';
import type { ReactElement } from 'react';
import { useTeamMember } from '../../api/members';
import { useMoney } from '../../auth/account';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { editAction } from '../../components/header-actions';
import { KeyValue } from '../../components/KeyValue';
import { Pill } from '../../components/Pill';
import { QueryScreen } from '../../components/QueryScreen';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { ContactButtons } from '../vendors/ContactButtons';
import { AccountControls } from './AccountControls';
import { AvailabilityGrid } from './AvailabilityGrid';
import { ROLE_NAMES, STATUS_PILLS } from './member-labels';

function MemberDetail({ member }: { member: Member }): ReactElement {
  const { id, name, email, phone, role, status, payRate } = member;
  const { money } = useMoney();
  const { open } = useNav();
  const edit = editAction(() => open('EditMember', { id }));
  return (
    <Screen title={name} narrow actions={[edit]}>
      <Card>
        <Row gap="md">
          <Avatar name={name} size={52} />
          <Stack grow gap="none">
            <Text variant="subtitle">{name}</Text>
            <Text tone="muted">{ROLE_NAMES[role]}</Text>
          </Stack>
          <ContactButtons contact={member} />
        </Row>
        <Divider />
        <KeyValue label="Status">
          <Pill {...STATUS_PILLS[status]} />
        </KeyValue>
        <KeyValue label="E-mail" value={email} />
        <KeyValue label="Phone" value={phone} />
        <KeyValue
          label="Pay rate"
          value={payRate && `${money(payRate)} an hour`}
        />
      </Card>
      <Section title="Weekly availability">
        <AvailabilityGrid memberId={id} />
      </Section>
      <Section title="Account">
        <AccountControls member={member} />
      </Section>
    </Screen>
  );
}

export default function MemberScreen({
  route,
}: RouteProps<'Member'>): ReactElement {
  return (
    <QueryScreen title="Team" query={useTeamMember(route.params.id)}>
      {(member) => <MemberDetail member={member} />}
    </QueryScreen>
  );
}
