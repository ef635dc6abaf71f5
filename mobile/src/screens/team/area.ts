import Users from 'lucide-react-native/icons/users';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Team: undefined;
    InviteMember: undefined;
    MyAvailability: undefined;
  }
}

export const teamArea: Area = {
  audience: 'owners',
  tile: { title: 'Team', icon: Users, tone: 'primary', route: 'Team' },
  screens: {},
};
