import Receipt from 'lucide-react-native/icons/receipt';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Receipts: undefined;
    ReceiptCapture: undefined;
    Receipt: { id?: string } | undefined;
  }
}

export const receiptsArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Receipts',
    icon: Receipt,
    tone: 'success',
    route: 'Receipts',
  },
  screens: {
    Receipts: { path: 'receipts', load: () => import('./ReceiptsScreen') },
    ReceiptCapture: {
      path: 'receipts/add',
      load: () => import('./ReceiptCaptureScreen'),
    },
    Receipt: {
      path: 'receipts/review/:id?',
      load: () => import('./ReceiptScreen'),
    },
  },
};
