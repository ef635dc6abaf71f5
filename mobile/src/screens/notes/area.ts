import Pin from 'lucide-react-native/icons/pin';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Notes: { show?: 'goals' } | undefined;
  }
}

export const notesArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Notes and goals',
    icon: Pin,
    tone: 'warning',
    route: 'Notes',
  },
  screens: {
    Notes: { path: 'notes', load: () => import('./NotesScreen') },
  },
};
