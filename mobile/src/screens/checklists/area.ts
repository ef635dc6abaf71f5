import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Checklists: undefined;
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
  screens: {},
};
