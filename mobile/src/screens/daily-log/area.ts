import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    DailyLogs: undefined;
    DailyLog: { date: string };
  }
}

export const dailyLogArea: Area = {
  audience: 'staff',
  tile: {
    title: 'Daily log',
    icon: NotebookPen,
    tone: 'purple',
    route: 'DailyLogs',
  },
  screens: {
    DailyLogs: { path: 'log', load: () => import('./CalendarScreen') },
    DailyLog: { path: 'log/:date', load: () => import('./LogScreen') },
  },
};
