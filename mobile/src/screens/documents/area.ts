import FileBadge from 'lucide-react-native/icons/file-badge';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Documents: undefined;
    DocumentForm: { id?: string } | undefined;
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
  screens: {
    Documents: { path: 'documents', load: () => import('./DocumentsScreen') },
    DocumentForm: {
      path: 'documents/edit/:id?',
      load: () => import('./DocumentFormScreen'),
    },
  },
};
