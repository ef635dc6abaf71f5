import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Events: undefined;
    Event: { id: string };
  }
}

export const eventsArea: Area = {
  audience: 'staff',
  tile: {
    title: 'Events',
    icon: CalendarDays,
    tone: 'orange',
    route: 'Events',
  },
  screens: {},
};
