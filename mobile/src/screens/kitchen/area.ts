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
  screens: {
    Kitchen: { path: 'kitchen', load: () => import('./KitchenScreen') },
    PosSettings: {
      path: 'settings/point-of-sale',
      audience: 'owners',
      load: () => import('./PosSettingsScreen'),
    },
  },
};
