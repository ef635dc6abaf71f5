import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Imports: undefined;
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
  screens: {},
};
