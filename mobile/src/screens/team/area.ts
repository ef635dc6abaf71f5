import Users from 'lucide-react-native/icons/users';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Team: undefined;
    InviteMember: undefined;
    Member: { id: string };
    EditMember: { id: string };
    MyAvailability: undefined;
  }
}

export const teamArea: Area = {
  audience: 'owners',
  tile: { title: 'Team', icon: Users, tone: 'primary', route: 'Team' },
  screens: {
    Team: { path: 'team', load: () => import('./TeamScreen') },
    InviteMember: { path: 'team/invite', load: () => import('./InviteScreen') },
    Member: { path: 'team/:id', load: () => import('./MemberScreen') },
    EditMember: {
      path: 'team/:id/edit',
      load: () => import('./EditMemberScreen'),
    },
    MyAvailability: {
      path: 'availability',
      audience: 'staff',
      load: () => import('./MyAvailabilityScreen'),
    },
  },
};
