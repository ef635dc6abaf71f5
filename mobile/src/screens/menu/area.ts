import Coffee from 'lucide-react-native/icons/coffee';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Menu: undefined;
  }
}

export const menuArea: Area = {
  audience: 'staff',
  tile: { title: 'Menu', icon: Coffee, tone: 'orange', route: 'Menu' },
  screens: {},
};
