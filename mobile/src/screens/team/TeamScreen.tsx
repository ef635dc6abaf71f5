import type { Member } from '@coffee-cart/core/contracts/members';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTeam } from '../../api/members';
import { useMember } from '../../auth/account';
import { Avatar } from '../../components/Avatar';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { ROLE_NAMES, STATUS_PILLS } from './member-labels';

const formerLast = (team: Member[]): Member[] => [
  ...team.filter(({ status }) => status !== 'deactivated'),
  ...team.filter(({ status }) => status === 'deactivated'),
];

export default function TeamScreen(): ReactElement {
  const team = useTeam();
  const me = useMember();
  const { open } = useNav();
  const invite = {
    label: 'Invite',
    icon: UserPlus,
    needsConnection: true,
    onPress: () => open('InviteMember'),
  };
  return (
    <Screen
      title="Team"
      scroll={false}
      actions={[{ ...invite, showLabel: true }]}
    >
      <List
        query={team}
        items={team.data && formerLast(team.data)}
        empty={{ icon: Users, title: 'No one yet', action: invite }}
        renderItem={({ id, name, role, status }) => (
          <ListRow
            card
            leading={<Avatar name={name} />}
            title={name}
            subtitle={
              id === me.id ? `${ROLE_NAMES[role]} · You` : ROLE_NAMES[role]
            }
            trailing={status !== 'active' && <Pill {...STATUS_PILLS[status]} />}
            onPress={() => open('Member', { id })}
          />
        )}
        footer={
          team.data?.length === 1 && (
            <Notice
              title="Just you so far"
              message="Invite your staff or a partner. They sign in with a link, so there are no passwords to hand out."
            />
          )
        }
      />
    </Screen>
  );
}
