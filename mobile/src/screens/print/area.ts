import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    PrintPreview: undefined;
    EquipmentLabels: { equipmentId?: string } | undefined;
  }
}

export const printArea: Area = {
  audience: 'staff',
  screens: {
    EquipmentLabels: {
      path: 'labels',
      audience: 'owners',
      load: () => import('./EquipmentLabelsScreen'),
    },
    PrintPreview: {
      path: 'preview',
      load: () => import('./PrintPreviewScreen'),
    },
  },
};
