import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Reports: undefined;
  }
}

export const reportsArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Reports',
    icon: ChartColumn,
    tone: 'purple',
    route: 'Reports',
  },
  screens: {
    Reports: { path: 'reports', load: () => import('./ReportsScreen') },
  },
};
