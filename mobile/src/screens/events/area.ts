import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Events: undefined;
    Event: { id: string };
    EventForm: { id?: string } | undefined;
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
  screens: {
    Events: { path: 'events', load: () => import('./EventsScreen') },
    Event: { path: 'events/:id', load: () => import('./EventScreen') },
    EventForm: {
      path: 'events/edit/:id?',
      audience: 'owners',
      load: () => import('./EventFormScreen'),
    },
  },
};
