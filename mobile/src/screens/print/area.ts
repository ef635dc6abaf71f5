import type { Area } from '../../navigation/area';
import type { BoardView } from '../menu/board/board';

declare module '../../navigation/routes' {
  interface Routes {
    EquipmentLabels: { equipmentId?: string } | undefined;
    LabelsPdf: { only?: string } | undefined;
    ClaimPdf: { equipmentId: string; faultId: string };
    InsurancePdf: undefined;
    MenuPdf: BoardView & { sheet: 'cards' | 'costing'; drinkId?: string };
    BatchPdf: { id: string; quantity?: string; unit?: string };
  }
}

export const printArea: Area = {
  audience: 'owners',
  screens: {
    EquipmentLabels: {
      path: 'labels',
      load: () => import('./EquipmentLabelsScreen'),
    },
    LabelsPdf: {
      path: 'print/labels',
      load: () => import('./LabelsPdfScreen'),
    },
    ClaimPdf: {
      path: 'print/claim/:equipmentId/:faultId',
      load: () => import('./ClaimPdfScreen'),
    },
    InsurancePdf: {
      path: 'print/insurance',
      load: () => import('./InsurancePdfScreen'),
    },
    MenuPdf: {
      path: 'print/menu/:sheet',
      load: () => import('./MenuPdfScreen'),
    },
    BatchPdf: {
      path: 'print/batch/:id',
      load: () => import('./BatchPdfScreen'),
    },
  },
};
