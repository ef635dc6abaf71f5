import Monitor from 'lucide-react-native/icons/monitor';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Kitchen: undefined;
    PosSettings: undefined;
  }
}

export const kitchenArea: Area = {
  audience: 'staff',
  tile: { title: 'Kitchen', icon: Monitor, tone: 'success', route: 'Kitchen' },
  screens: {},
};
