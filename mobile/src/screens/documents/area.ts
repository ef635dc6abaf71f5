import FileBadge from 'lucide-react-native/icons/file-badge';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Documents: undefined;
  }
}

export const documentsArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Documents',
    icon: FileBadge,
    tone: 'blue',
    route: 'Documents',
  },
  screens: {},
};
