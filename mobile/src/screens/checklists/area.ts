import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Checklists: undefined;
    ChecklistRun: { id: string; date?: string };
    ChecklistForm: { id?: string } | undefined;
  }
}

export const checklistsArea: Area = {
  audience: 'staff',
  tile: {
    title: 'Checklists',
    icon: ClipboardCheck,
    tone: 'teal',
    route: 'Checklists',
  },
  screens: {
    Checklists: {
      path: 'checklists',
      load: () => import('./ChecklistsScreen'),
    },
    ChecklistRun: {
      path: 'checklists/run/:id',
      load: () => import('./RunScreen'),
    },
    ChecklistForm: {
      path: 'checklists/edit/:id?',
      audience: 'owners',
      load: () => import('./ChecklistFormScreen'),
    },
  },
};
