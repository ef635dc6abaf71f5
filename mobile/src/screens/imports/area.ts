import type { ImportKind } from '@coffee-cart/core/contracts/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Imports: undefined;
    Import: { kind: ImportKind };
  }
}

export const importsArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Import and export',
    icon: FileSpreadsheet,
    tone: 'success',
    route: 'Imports',
  },
  screens: {
    Imports: { path: 'imports', load: () => import('./ImportsScreen') },
    Import: { path: 'imports/:kind', load: () => import('./ImportScreen') },
  },
};
